import { useMemo } from 'react';

import { createActions, type Actions } from '@/stores/actions';

import { useProfile } from './useProfile';

export function useActions(): Actions {
  const profile = useProfile();
  return useMemo(() => createActions(profile), [profile]);
}
