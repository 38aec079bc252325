import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's Back button while `onBack` is defined. The newest subscriber runs first. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
