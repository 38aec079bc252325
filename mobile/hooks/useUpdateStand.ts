import type { StandInfo } from '@/domain/stand/standInfo';
import type { Stand } from '@/types/api';

import { useActions } from './useActions';

type StandPatch = Partial<Pick<Stand, 'areaHa' | 'fellingMethod' | 'removalPct' | 'logShares'>>;

/** Returns a function that changes a stand's settings, and creates its record on first use. */
export function useUpdateStand({ id, settings }: StandInfo): (patch: StandPatch) => Promise<void> {
  const { saveStand } = useActions();
  return (patch) => saveStand({ id, pointIds: [], logShares: [], ...settings, ...patch });
}
