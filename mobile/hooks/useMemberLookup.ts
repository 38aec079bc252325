import { useMemo } from 'react';

import { createMemberLookup, type MemberLookup } from '@/domain/stand/membership';

import { useMeasurements, usePoints, useStands } from './useRecords';

/** Returns a function that lists a stand's points with their measurements. */
export function useMemberLookup(): MemberLookup {
  const points = usePoints();
  const measurements = useMeasurements();
  const stands = useStands();
  return useMemo(
    () => createMemberLookup({ points, measurements, stands }),
    [points, measurements, stands],
  );
}
