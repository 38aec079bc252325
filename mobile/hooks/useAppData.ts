import { useContext } from 'react';

import { AppDataContext, type RunningAppData } from '@/stores/AppDataProvider';

export function useAppData(): RunningAppData {
  const appData = useContext(AppDataContext);
  if (!appData) throw new Error('useAppData was called outside AppDataProvider.');
  return appData;
}
