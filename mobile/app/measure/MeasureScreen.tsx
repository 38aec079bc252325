import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { useStartRecording } from '@/app/recording/useStartRecording';
import { LocationStatusRow } from '@/components/location/LocationStatusRow';
import { SignInBanner } from '@/components/measurement/SignInBanner';
import { Banner, Button, ListCard, ListRow, Screen, SectionTitle } from '@/components/ui';
import { isGpsWeak } from '@/domain/recording/validity';
import { useLocation } from '@/hooks/useLocation';
import { useSession } from '@/hooks/useSession';

import { HowItWorks } from './HowItWorks';
import { MeasureHero } from './MeasureHero';
import { PointPicker } from './PointPicker';
import { usePointSelection } from './usePointSelection';

export function MeasureScreen(): ReactElement {
  const { t } = useTranslation('measure');
  const { isSignInRequired } = useSession();
  const startRecording = useStartRecording();
  const location = useLocation();
  const { fix } = location;
  const { nearbyPoints, selectedPointId, selectPoint, resetSelection } = usePointSelection(
    fix?.position,
  );

  function handleStart(): void {
    startRecording({ pointId: selectedPointId, fix });
    resetSelection();
  }

  function openPlacement(): void {
    pushScreen('PointPlacement', { initialPosition: fix?.position });
  }

  return (
    <Screen
      header={<MeasureHero location={location} />}
      footer={<Button icon="videocam" label={t('start')} onPress={handleStart} />}
    >
      {isSignInRequired && <SignInBanner />}
      <SectionTitle title={t('picker.title')} />
      {fix && isGpsWeak(fix.accuracyM) && (
        <Banner
          tone="warning"
          title={t('weakGps.title')}
          message={t('weakGps.message')}
          action={{ label: t('placement.title'), onPress: openPlacement }}
        />
      )}
      {fix ? (
        <PointPicker
          position={fix.position}
          nearbyPoints={nearbyPoints}
          selectedPointId={selectedPointId}
          onSelect={selectPoint}
        />
      ) : (
        <ListCard>
          <LocationStatusRow location={location} />
          <ListRow
            icon="map-outline"
            title={t('placement.title')}
            subtitle={t('placement.message')}
            onPress={openPlacement}
          />
        </ListCard>
      )}
      <SectionTitle title={t('steps.title')} />
      <HowItWorks />
    </Screen>
  );
}
