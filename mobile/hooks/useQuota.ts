import { useMemo } from 'react';
import { useStore } from 'zustand';

import { calculateQuota, isPending, type Quota } from '@/domain/quota';

import { useAppData } from './useAppData';
import { useMeasurements } from './useRecords';

export function useQuota(): Quota {
  const { user, inheritedFreeUsed } = useStore(useAppData().session.store);
  const measurements = useMeasurements();
  return useMemo(() => {
    const pending = measurements.filter((record) => record.videoPath && isPending(record));
    return calculateQuota(user, pending.length, inheritedFreeUsed);
  }, [user, inheritedFreeUsed, measurements]);
}
