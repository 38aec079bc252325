import { AppState } from 'react-native';

import type { Observable } from './types';

export const nativeForeground: Observable<boolean> = {
  subscribe(listener) {
    // iOS reports `inactive` under a permission prompt, while the app keeps running.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
