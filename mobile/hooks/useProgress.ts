import { useStore } from 'zustand';

import type { Progress } from '@/types/records';

import { useProfile } from './useProfile';

const NO_PROGRESS: Progress = {};

export function useProgress(measurementId: string): Progress {
  return useStore(useProfile().progress, (progress) => progress[measurementId] ?? NO_PROGRESS);
}
