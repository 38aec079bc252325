import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { nativeForeground } from './nativeForeground';
import type { Observable } from './types';

export const nativeNetwork: Observable<boolean> = {
  subscribe(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected === true);
    const subscription = addNetworkStateListener(reportState);
    // Android replays no state to a new listener, and a suspended app misses changes.
    const unsubscribeForeground = nativeForeground.subscribe((isForeground) => {
      if (isForeground) getNetworkStateAsync().then(reportState, console.warn);
    });
    return () => {
      subscription.remove();
      unsubscribeForeground();
    };
  },
};
