import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

// The call must precede the first render, so expo-splash-screen advises module scope.
void preventAutoHideAsync();

/** Hides the native splash screen once the calling component has mounted. */
export function useHideSplash(): void {
  useEffect(() => void hideAsync(), []);
}
