import { useStore } from 'zustand';

import type { Settings } from '@/stores/settings';

import { useAppData } from './useAppData';

export function useSettings(): Settings {
  return useStore(useAppData().settings.store);
}

export function useUpdateSettings(): (patch: Partial<Settings>) => Promise<void> {
  return useAppData().settings.update;
}
