import { useState } from 'react';

import { getDistanceM } from '@/domain/geodesy';
import {
  findNearbyPoints,
  findSamePoint,
  type NearbyPoint,
  SAME_POINT_RADIUS_M,
} from '@/domain/nearbyPoints';
import { usePoints } from '@/hooks/useRecords';
import type { Position } from '@/types/api';
import type { StoredPoint } from '@/types/records';

type PointSelection = {
  nearbyPoints: NearbyPoint<StoredPoint>[];
  /** Undefined stands for a new point. */
  selectedPointId: string | undefined;
  selectPoint: (pointId: string | undefined) => void;
  /** Returns to the automatic selection. */
  resetSelection: () => void;
};

/** Selects the saved point at `position`, unless the user has made a choice that still applies. */
export function usePointSelection(position: Position | undefined): PointSelection {
  const points = usePoints();
  const [choice, setChoice] = useState<{ pointId: string | undefined; position: Position }>();
  const nearbyPoints = position ? findNearbyPoints(points, position) : [];

  function getSelectedPointId(): string | undefined {
    if (!position) return undefined;
    const isChoiceCurrent = choice?.pointId
      ? nearbyPoints.some(({ point }) => point.id === choice.pointId)
      : choice && getDistanceM(choice.position, position) <= SAME_POINT_RADIUS_M;
    return isChoiceCurrent ? choice?.pointId : findSamePoint(points, position)?.id;
  }

  return {
    nearbyPoints,
    selectedPointId: getSelectedPointId(),
    selectPoint: (pointId) => setChoice(position && { pointId, position }),
    resetSelection: () => setChoice(undefined),
  };
}
