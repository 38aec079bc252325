import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen, replaceScreen, useIsScreenOnTop } from '@/app/navigation';
import { requestConfirmation, showToast } from '@/components/ui';
import { getDistanceM } from '@/domain/geodesy';
import { findSamePoint, isOutOfRange, NEARBY_RADIUS_M } from '@/domain/nearbyPoints';
import { useFormatDirection } from '@/hooks/useFormatDirection';
import { useQuota } from '@/hooks/useQuota';
import { usePoints } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { LocationFix } from '@/services/location/types';
import { waitForFix } from '@/services/location/waitForFix';
import type { Position } from '@/types/api';
import type { StoredPoint } from '@/types/records';

const LOCATING_NOTICE_DELAY_MS = 700;

/** An empty request records at the GPS position, and reuses a saved point that is there. */
type RecordingRequest = {
  /** Measures a saved point again. */
  pointId?: string;
  /** A current fix that the caller already has. Without `pointId`, it starts a new point. */
  fix?: LocationFix;
  /** A position chosen on the map. Record then replaces the calling screen. */
  placedPosition?: Position;
};

/** Returns the function that opens Record, or else the Paywall or manual placement. */
export function useStartRecording(): (request?: RecordingRequest) => void {
  const { t } = useTranslation('record');
  const { location } = useServices();
  const { canRecord } = useQuota();
  const { formatDistance } = useFormatDirection();
  const points = usePoints();
  const isOnTop = useIsScreenOnTop();
  const isLocating = useRef(false);

  // Leaving the screen cancels a start that still waits for a fix.
  useEffect(
    () => () => {
      isLocating.current = false;
    },
    [isOnTop],
  );

  async function locateAndStart(point: StoredPoint | undefined): Promise<void> {
    isLocating.current = true;
    const noticeTimer = setTimeout(
      () => showToast({ message: t('locating') }),
      LOCATING_NOTICE_DELAY_MS,
    );
    const fix = await waitForFix(location);
    clearTimeout(noticeTimer);
    if (!isLocating.current) return;
    isLocating.current = false;

    if (fix) startAtFix(fix, point ?? findSamePoint(points, fix.position));
    else if (!point) pushScreen('PointPlacement', {});
    else {
      const position = { lat: point.lat, lon: point.lon };
      pushScreen('Recording', { target: { pointId: point.id, position, gpsAccuracyM: null } });
    }
  }

  function startAtFix({ position, accuracyM }: LocationFix, point: StoredPoint | undefined): void {
    const distanceM = getDistanceM(position, point ?? position);
    if (point && isOutOfRange(distanceM, accuracyM)) void offerDirections(point, distanceM);
    else
      pushScreen('Recording', {
        target: { pointId: point?.id, position, gpsAccuracyM: accuracyM },
      });
  }

  async function offerDirections(point: StoredPoint, distanceM: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'navigate',
      title: t('tooFar.title', { distance: formatDistance(distanceM) }),
      message: t('tooFar.message', { radius: NEARBY_RADIUS_M }),
      confirmLabel: t('tooFar.confirm'),
    });
    if (isConfirmed) pushScreen('FindPoint', { pointId: point.id });
  }

  return ({ pointId, fix, placedPosition: position } = {}) => {
    const point = points.find(({ id }) => id === pointId);
    if (!canRecord) pushScreen('Paywall');
    else if (position) {
      const target = { pointId: findSamePoint(points, position)?.id, position, gpsAccuracyM: null };
      replaceScreen('Recording', { target });
    } else if (fix) startAtFix(fix, point);
    else if (!isLocating.current) void locateAndStart(point);
  };
}
