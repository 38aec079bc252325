import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen, SectionTitle, Text } from '@/components/ui';

import { TopicList } from './TopicList';

export function MethodScreen(): ReactElement {
  const { t } = useTranslation(['method', 'common']);
  return (
    <Screen title={t('title')}>
      <SectionTitle title={t('sections.measuring')} />
      <TopicList topics={['counting', 'diameter', 'volume', 'value', 'reliability']} />
      <Banner tone="warning" message={t('common:disclaimer')} />
      <SectionTitle title={t('sections.sources')} />
      <TopicList topics={['prices', 'compartments', 'boundaries']} />
      <Text variant="caption" color="secondary">
        {t('licence')}
      </Text>
      <SectionTitle title={t('sections.privacy')} />
      <TopicList topics={['uploads', 'freeStorage', 'proStorage', 'deletion']} />
    </Screen>
  );
}
