import * as Haptics from 'expo-haptics';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { HapticFeedback, Observable, Services } from './types';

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

const HAPTIC_EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  release: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const nativeHaptics: Services['haptics'] = {
  play(feedback) {
    HAPTIC_EFFECTS[feedback]().catch(console.warn);
  },
};
