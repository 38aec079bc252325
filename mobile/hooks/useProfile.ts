import { useStore } from 'zustand';

import type { Profile } from '@/stores/profile';

import { useAppData } from './useAppData';

export function useProfile(): Profile {
  return useStore(useAppData().activeProfile);
}
