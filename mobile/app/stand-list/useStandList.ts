import { listStandIds } from '@/domain/stand/membership';
import { selectPlots } from '@/domain/stand/plots';
import { getStandInfo, listPropertyIds, type StandInfo } from '@/domain/stand/standInfo';
import { calculateStandMean, type StandMean } from '@/domain/stand/standMean';
import { useMemberLookup } from '@/hooks/useMemberLookup';
import { useProperties } from '@/hooks/useProperty';
import { useOffers, usePoints, useStands } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';

export type StandListItem = StandInfo & { mean: StandMean | undefined; offerCount: number };

/** Returns the user's stands, the most recently measured first. It reads no tree list. */
export function useStandList(): StandListItem[] {
  const { clock } = useServices();
  const stands = useStands();
  const offers = useOffers();
  const listMembers = useMemberLookup();
  const entries = listStandIds(usePoints(), stands, offers).map((id) => {
    const members = listMembers(id);
    const times = members.flatMap(({ measurements: [latest] }) =>
      latest ? Date.parse(latest.recordedAt) : [],
    );
    return { id, members, latestTime: Math.max(0, ...times) };
  });
  const properties = useProperties([
    ...new Set(entries.flatMap(({ id, members }) => listPropertyIds(id, members))),
  ]);

  return entries
    .sort((a, b) => b.latestTime - a.latestTime)
    .map(({ id, members }) => ({
      ...getStandInfo(id, members, {
        settings: stands.find((stand) => stand.id === id),
        properties,
      }),
      mean: calculateStandMean(selectPlots(members, clock.now()).plots),
      offerCount: offers.filter(({ standId }) => standId === id).length,
    }))
    .filter(({ exists }) => exists);
}
