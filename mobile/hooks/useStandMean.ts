import { selectPlots } from '@/domain/stand/plots';
import { calculateStandMean, type StandMean } from '@/domain/stand/standMean';

import { useMemberLookup } from './useMemberLookup';
import { useServices } from './useServices';

/** Returns the means over a stand's current plots, or undefined when it has none. */
export function useStandMean(standId: string | undefined): StandMean | undefined {
  const { clock } = useServices();
  const listMembers = useMemberLookup();
  if (standId === undefined) return undefined;
  return calculateStandMean(selectPlots(listMembers(standId), clock.now()).plots);
}
