import * as Haptics from 'expo-haptics';

import type { HapticFeedback, Services } from './types';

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
