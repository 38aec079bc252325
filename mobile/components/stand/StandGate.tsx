import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, pushScreen } from '@/app/navigation';
import { EmptyState, LoadingState, Screen } from '@/components/ui';
import type { StandDetails } from '@/domain/stand/standInfo';
import { useStandDetails } from '@/hooks/useStandDetails';
import { getStandTitle } from '@/locales/descriptions/stand';

import { EditGroupButton } from './EditGroupButton';
import { ExclusionList } from './ExclusionList';
import { TreelessBanners } from './TreelessBanners';

type StandGateProps = {
  standId: string;
  title: string;
  /** Renders the screen of a stand that has at least one plot. */
  children: (stand: StandDetails) => ReactElement;
};

/** Loads a stand, and shows the loading, deleted and unmeasured states that its screens share. */
export function StandGate({ standId, title, children }: StandGateProps): ReactElement {
  const { t } = useTranslation(['stand', 'common']);
  const { stand, isLoading } = useStandDetails(standId);

  if (!stand.exists) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('deleted.title')}
          message={t('deleted.message')}
          action={{ label: t('common:actions.back'), onPress: goBack }}
        />
      </Screen>
    );
  }
  if (!isLoading && stand.plots.length > 0) return children(stand);

  return (
    <Screen
      title={title}
      subtitle={getStandTitle(stand)}
      headerAction={<EditGroupButton stand={stand} />}
    >
      {isLoading ? (
        <LoadingState />
      ) : (
        <>
          <TreelessBanners exclusions={stand.exclusions} />
          <EmptyState
            icon="locate-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => pushScreen('SuggestedPoints', { standId }),
            }}
          />
          <ExclusionList exclusions={stand.exclusions} />
        </>
      )}
    </Screen>
  );
}
