import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { LocationState } from '@/hooks/useLocation';

/** Says why there is no GPS fix yet, and offers the step that leads to one. */
export function LocationStatusRow({ location }: { location: LocationState }): ReactElement {
  const { t } = useTranslation('measure');
  const { status, requestPermission, openSettings } = location;

  if (status === 'undetermined' || status === 'denied' || status === 'unavailable') {
    const onPress = {
      undetermined: requestPermission,
      denied: openSettings,
      unavailable: undefined,
    };
    return (
      <ListRow
        icon="locate"
        tone={status === 'undetermined' ? 'success' : 'warning'}
        title={t(`location.${status}.title`)}
        subtitle={t(`location.${status}.message`)}
        onPress={onPress[status]}
      />
    );
  }
  return (
    <ListRow
      icon="locate"
      title={t('location.searching.title')}
      subtitle={t('location.searching.message')}
      isLoading
    />
  );
}
