import { useMemo } from 'react';

import { summarizeProperty, type PropertySummary } from '@/domain/sale/propertySummary';
import { attachTrees, listAnalysisIds, selectPlots } from '@/domain/stand/plots';
import { getCompartmentStandId } from '@/domain/stand/standId';
import { useAnalyses } from '@/hooks/useAnalysis';
import { useMemberLookup } from '@/hooks/useMemberLookup';
import { useStands } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { PriceSet } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

/** Returns undefined while the measurements' tree lists are being read. */
export function usePropertySummary(
  { compartments }: PropertyDetails,
  priceSet: PriceSet | undefined,
): PropertySummary | undefined {
  const { clock } = useServices();
  const listMembers = useMemberLookup();
  const stands = useStands();
  const selections = useMemo(() => {
    const standsById = new Map(stands.map((stand) => [stand.id, stand]));
    return compartments.map((compartment) => {
      const standId = getCompartmentStandId(compartment);
      const settings = standsById.get(standId);
      return { compartment, settings, ...selectPlots(listMembers(standId), clock.now()) };
    });
  }, [compartments, stands, listMembers, clock]);
  const { isLoading, analyses } = useAnalyses(
    selections.flatMap(({ plots }) => listAnalysisIds(plots)),
  );

  return useMemo(() => {
    if (isLoading) return undefined;
    const compartmentPlots = selections.map((selection) => ({
      compartment: selection.compartment,
      settings: selection.settings,
      plots: attachTrees(selection, analyses).plots,
    }));
    return summarizeProperty(compartmentPlots, priceSet?.prices);
  }, [isLoading, selections, analyses, priceSet]);
}
