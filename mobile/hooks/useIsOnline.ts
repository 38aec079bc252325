import { useStore } from 'zustand';

import { useAppData } from './useAppData';

export function useIsOnline(): boolean {
  return useStore(useAppData().connectivity, (state) => state.isOnline);
}
