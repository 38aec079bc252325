import { useMemo } from 'react';

import { attachTrees, listAnalysisIds, selectPlots } from '@/domain/stand/plots';
import { getStandInfo, listPropertyIds, type StandDetails } from '@/domain/stand/standInfo';

import { useAnalyses } from './useAnalysis';
import { useMemberLookup } from './useMemberLookup';
import { useProperties, useProperty } from './useProperty';
import { useStand } from './useRecords';
import { useServices } from './useServices';

/** Gathers a stand's settings, official data and plots. They are incomplete while `isLoading`. */
export function useStandDetails(standId: string): { stand: StandDetails; isLoading: boolean } {
  const { clock } = useServices();
  const settings = useStand(standId);
  const listMembers = useMemberLookup();
  const members = useMemo(() => listMembers(standId), [listMembers, standId]);
  const selection = useMemo(() => selectPlots(members, clock.now()), [members, clock]);
  const properties = useProperties(listPropertyIds(standId, members));
  const { isLoading: areTreesLoading, analyses } = useAnalyses(listAnalysisIds(selection.plots));

  const stand = useMemo(
    () => ({
      ...getStandInfo(standId, members, { settings, properties }),
      ...attachTrees(selection, analyses),
    }),
    [standId, members, settings, properties, selection, analyses],
  );
  // A compartment takes its area from its property, so its figures wait for that too.
  const { isLoading: isPropertyLoading } = useProperty(
    stand.reference.kind === 'compartment' ? stand.reference.propertyId : undefined,
  );
  return { stand, isLoading: areTreesLoading || isPropertyLoading };
}
