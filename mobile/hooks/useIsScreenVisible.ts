import { useStore } from 'zustand';

import { useIsScreenOnTop } from '@/app/navigation';

import { useAppData } from './useAppData';

/** Whether the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isOnTop = useIsScreenOnTop();
  const isForeground = useStore(useAppData().connectivity, (state) => state.isForeground);
  return isOnTop && isForeground;
}
