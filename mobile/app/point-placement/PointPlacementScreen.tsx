import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackInterceptor } from '@/app/navigation';
import type { ScreenParams } from '@/app/navigation/routes';
import { useStartRecording } from '@/app/recording/useStartRecording';
import { ForestMap } from '@/components/map/ForestMap';
import { useDefaultArea, type MapArea } from '@/components/map/useDefaultArea';
import { usePropertySearch } from '@/components/map/usePropertySearch';
import { Button, IconButton, ListRow, requestConfirmation, Screen } from '@/components/ui';
import { getSurroundings, type Camera } from '@/domain/mapCamera';
import { useFormat } from '@/hooks/useFormat';
import { useCompartmentAt, useProperty } from '@/hooks/useProperty';
import { usePoints } from '@/hooks/useRecords';
import type { Position } from '@/types/api';

import { CoordinateSheet } from './CoordinateSheet';

/** In a wider view the pin covers more than a compartment. */
const MAX_PRECISE_WIDTH_M = 3000;

export function PointPlacementScreen({
  initialPosition,
}: ScreenParams['PointPlacement']): ReactElement {
  const { t } = useTranslation('map');
  const { formatCoordinates } = useFormat();
  const startRecording = useStartRecording();
  const points = usePoints();
  const defaultArea = useDefaultArea();
  const [area, setArea] = useState<MapArea>(
    initialPosition ? { focus: getSurroundings([initialPosition]) } : defaultArea,
  );
  const [camera, setCamera] = useState<Camera>();
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);

  const compartment = useCompartmentAt(camera?.center);
  const initialCompartment = useCompartmentAt(initialPosition);
  const { property } = useProperty(
    compartment?.propertyId ?? area.propertyId ?? initialCompartment?.propertyId,
  );
  const search = usePropertySearch('', ({ id, bounds }) =>
    setArea({ propertyId: id, focus: { ...bounds } }),
  );
  useBackInterceptor(search.isActive ? search.deactivate : undefined);

  function movePin(position: Position): void {
    setIsEnteringCoordinates(false);
    setArea({ ...area, focus: getSurroundings([position]) });
  }

  async function confirmAndStart({ center, widthM }: Camera): Promise<void> {
    const isConfirmed =
      widthM <= MAX_PRECISE_WIDTH_M ||
      (await requestConfirmation({
        icon: 'search',
        title: t('placement.impreciseTitle'),
        message: t('placement.impreciseMessage'),
        confirmLabel: t('measureAnyway'),
      }));
    if (isConfirmed) startRecording({ placedPosition: center });
  }

  return (
    <Screen
      title={t('placement.title')}
      subtitle={t('placement.instruction')}
      isScrollable={false}
      footer={
        !search.isActive && (
          <>
            <ListRow
              title={
                compartment
                  ? `${t('compartmentTitle', { number: compartment.number })} · ${compartment.propertyId}`
                  : t('placement.position')
              }
              subtitle={camera && formatCoordinates(camera.center)}
              trailing={
                <IconButton
                  icon="create-outline"
                  variant="plain"
                  label={t('placement.enterCoordinates')}
                  onPress={() => setIsEnteringCoordinates(true)}
                />
              }
            />
            <Button
              icon="scan-circle-outline"
              label={t('measureHere')}
              onPress={() => camera && void confirmAndStart(camera)}
            />
          </>
        )
      }
    >
      <ForestMap
        hasCenterPin
        property={property}
        selectedCompartmentId={compartment?.id}
        focus={area.focus}
        pins={points.map((point) => ({
          id: point.id,
          position: point,
          name: point.name,
          onPress: () => movePin(point),
        }))}
        search={search}
        onBackgroundPress={search.deactivate}
        onCameraChange={setCamera}
      />
      <CoordinateSheet
        isOpen={isEnteringCoordinates}
        onSubmit={movePin}
        onClose={() => setIsEnteringCoordinates(false)}
      />
    </Screen>
  );
}
