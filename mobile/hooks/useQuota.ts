import { useMemo } from 'react';

import { calculateQuota, isPending, type Quota } from '@/domain/quota';

import { useMeasurements } from './useRecords';
import { useSession } from './useSession';

export function useQuota(): Quota {
  const { user } = useSession();
  const measurements = useMeasurements();
  return useMemo(() => {
    const pending = measurements.filter((record) => record.videoPath && isPending(record));
    return calculateQuota(user, pending.length);
  }, [user, measurements]);
}
