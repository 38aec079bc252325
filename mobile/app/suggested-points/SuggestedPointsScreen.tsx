import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen, type ScreenParams } from '@/app/navigation';
import { useStartRecording } from '@/app/recording/useStartRecording';
import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { EDGE_CLEARANCE_M, MIN_SPOT_SPACING_M } from '@/domain/stand/suggestedSpots';
import { useStandDetails } from '@/hooks/useStandDetails';
import { describeStand } from '@/locales/descriptions/stand';

import { SpotMap } from './SpotMap';

export function SuggestedPointsScreen({ standId }: ScreenParams['SuggestedPoints']): ReactElement {
  const { t } = useTranslation('stand');
  const { stand, isLoading } = useStandDetails(standId);
  const startRecording = useStartRecording();

  if (isLoading) {
    return (
      <Screen title={t('spots.title')}>
        <LoadingState />
      </Screen>
    );
  }
  if (stand.compartment) return <SpotMap stand={stand} compartment={stand.compartment} />;

  return (
    <Screen title={t('spots.title')} subtitle={describeStand(stand)}>
      <EmptyState
        icon="apps-outline"
        title={t('spots.guidanceTitle')}
        message={t('spots.guidance', { spacing: MIN_SPOT_SPACING_M, clearance: EDGE_CLEARANCE_M })}
        action={{ icon: 'videocam', label: t('spots.measure'), onPress: startRecording }}
        secondaryAction={
          stand.reference.kind === 'measurement'
            ? { label: t('editor.newTitle'), onPress: () => pushScreen('StandEditor', {}) }
            : undefined
        }
      />
    </Screen>
  );
}
