import type { Bounds } from '@/domain/geometry';
import { getSurroundings } from '@/domain/mapCamera';
import { useRecentProperties } from '@/hooks/useProperty';
import { usePoints } from '@/hooks/useRecords';

export type MapArea = { propertyId?: string; focus?: Bounds };

/** Returns where a map opens by default: the latest search, or else the newest point. */
export function useDefaultArea(): MapArea {
  const [recent] = useRecentProperties();
  const point = usePoints().at(-1);
  if (recent) return { propertyId: recent.id, focus: recent.bounds };
  return { propertyId: point?.propertyId, focus: point && getSurroundings([point]) };
}
