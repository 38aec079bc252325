import type { Services } from '@/services/types';

import { useAppData } from './useAppData';

export function useServices(): Services {
  return useAppData().services;
}
