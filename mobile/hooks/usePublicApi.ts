import { useStore } from 'zustand';

import type { Api } from '@/services/api/api';

import { useProfile } from './useProfile';

/** Returns the API for routes without user data, such as prices and compartments. */
export function usePublicApi(): Api {
  const profile = useProfile();
  return useStore(profile.session.store, profile.getPublicApi);
}
