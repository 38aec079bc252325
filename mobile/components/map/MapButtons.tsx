import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, requestConfirmation, showToast } from '@/components/ui';
import type { LocationState } from '@/hooks/useLocation';
import { useSave } from '@/hooks/useSave';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function LayerButton(): ReactElement {
  const { t } = useTranslation('map');
  const updateSettings = useUpdateSettings();
  const otherLayer = useSettings().mapLayer === 'satellite' ? 'base' : 'satellite';
  const save = useSave();

  return (
    <IconButton
      icon="layers-outline"
      variant="brand"
      label={t(`showLayer.${otherLayer}`)}
      onPress={() => void save(updateSettings({ mapLayer: otherLayer }))}
    />
  );
}

type LocateButtonProps = { location: LocationState; onLocate: () => void };

export function LocateButton({ location, onLocate }: LocateButtonProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);

  async function locateUser(): Promise<void> {
    onLocate();
    if (location.status === 'undetermined') location.requestPermission();
    if (location.status === 'searching') showToast({ message: t('location.searching') });
    if (location.status === 'denied' || location.status === 'unavailable') {
      const isConfirmed = await requestConfirmation({
        icon: 'locate',
        title: t('location.offTitle'),
        message: t('location.offMessage'),
        confirmLabel: t('common:actions.openSettings'),
      });
      if (isConfirmed) location.openSettings();
    }
  }

  return (
    <IconButton
      icon="locate"
      variant="brand"
      label={t('location.show')}
      onPress={() => void locateUser()}
    />
  );
}

export function ZoomButtons({
  onScaleWidth,
}: {
  onScaleWidth: (factor: number) => void;
}): ReactElement {
  const { t } = useTranslation('map');
  return (
    <>
      <IconButton
        icon="add"
        variant="overlay"
        label={t('zoomIn')}
        onPress={() => onScaleWidth(1 / 2)}
      />
      <IconButton
        icon="remove"
        variant="overlay"
        label={t('zoomOut')}
        onPress={() => onScaleWidth(2)}
      />
    </>
  );
}
