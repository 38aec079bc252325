import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen, useIsScreenOnTop } from '@/app/navigation';
import { useStartRecording } from '@/app/recording/useStartRecording';
import { requestConfirmation } from '@/components/ui';
import { getDistanceToCompartmentM } from '@/domain/compartments';
import { findSamePoint } from '@/domain/nearbyPoints';
import { useFormatDirection } from '@/hooks/useFormatDirection';
import { useQuota } from '@/hooks/useQuota';
import { usePoints } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { LocationFix } from '@/services/location/types';
import { waitForFix } from '@/services/location/waitForFix';
import type { Compartment } from '@/types/api';

/** Starts a recording, after a warning when the user is outside `compartment`. */
export function useMeasureHere(compartment: Compartment): {
  isLocating: boolean;
  measureHere: () => void;
} {
  const { t } = useTranslation('map');
  const { location } = useServices();
  const { canRecord } = useQuota();
  const { formatDistance } = useFormatDirection();
  const points = usePoints();
  const isOnTop = useIsScreenOnTop();
  const startRecording = useStartRecording();
  const [isLocating, setIsLocating] = useState(false);

  async function confirmAndStart(fix: LocationFix): Promise<void> {
    const distanceM = Math.ceil(getDistanceToCompartmentM(compartment, fix.position));
    const isConfirmed =
      distanceM === 0 ||
      (await requestConfirmation({
        icon: 'walk',
        title: t('outside.title', { number: compartment.number }),
        message: t('outside.message', { distance: formatDistance(distanceM) }),
        confirmLabel: t('measureAnyway'),
      }));
    if (isConfirmed) startRecording({ fix, pointId: findSamePoint(points, fix.position)?.id });
  }

  const handleFix = useEffectEvent((fix: LocationFix | undefined) => {
    setIsLocating(false);
    if (!isOnTop) return;
    if (fix) void confirmAndStart(fix);
    else pushScreen('PointPlacement', { initialPosition: compartment.labelPosition });
  });

  useEffect(() => {
    if (!isLocating) return;
    let isMounted = true;
    void waitForFix(location).then((fix) => isMounted && handleFix(fix));
    return () => {
      isMounted = false;
    };
  }, [isLocating, location]);

  return {
    isLocating,
    measureHere: () => (canRecord ? setIsLocating(true) : pushScreen('Paywall')),
  };
}
