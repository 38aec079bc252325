import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import type { RequestState } from '@/hooks/useRequestState';

type MissingDataStateProps = { request: RequestState; onShowMap: () => void };

/** Says why there is no compartment to compare with. */
export function MissingDataState({ request, onShowMap }: MissingDataStateProps): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  if (request.isLoading) return <LoadingState message={t('loading')} />;
  if (request.errorCode === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
        action={{ label: t('common:actions.retry'), onPress: request.retry }}
      />
    );
  }
  if (request.errorCode)
    return <ErrorState errorCode={request.errorCode} onRetry={request.retry} />;
  return (
    <EmptyState
      icon="map-outline"
      title={t('noData.title')}
      message={t('noData.message')}
      action={{ label: t('showOnMap'), onPress: onShowMap }}
    />
  );
}
