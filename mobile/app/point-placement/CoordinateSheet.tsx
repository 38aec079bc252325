import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NumberField, Sheet } from '@/components/ui';
import { FINLAND_BOUNDS } from '@/domain/mapCamera';
import { useNumberInput } from '@/hooks/useNumberInput';
import type { Position } from '@/types/api';

type CoordinateSheetProps = {
  isOpen: boolean;
  onSubmit: (position: Position) => void;
  onClose: () => void;
};

/** Places the point without a map, whose imagery needs a connection. */
export function CoordinateSheet({ isOpen, onSubmit, onClose }: CoordinateSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const latitude = useNumberInput({
    min: FINLAND_BOUNDS.south,
    max: FINLAND_BOUNDS.north,
    unit: '°N',
  });
  const longitude = useNumberInput({
    min: FINLAND_BOUNDS.west,
    max: FINLAND_BOUNDS.east,
    unit: '°E',
  });

  function submitCoordinates(): void {
    latitude.validate();
    longitude.validate();
    if (latitude.value !== undefined && longitude.value !== undefined) {
      onSubmit({ lat: latitude.value, lon: longitude.value });
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('placement.enterCoordinates')}
      subtitle={t('placement.coordinateFormat')}
      onClose={onClose}
      footer={<Button label={t('placement.movePin')} onPress={submitCoordinates} />}
    >
      <NumberField
        label={t('placement.latitude')}
        hint={t('placement.latitudeExample')}
        input={latitude}
      />
      <NumberField
        label={t('placement.longitude')}
        hint={t('placement.longitudeExample')}
        input={longitude}
      />
    </Sheet>
  );
}
