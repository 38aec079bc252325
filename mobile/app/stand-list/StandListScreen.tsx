import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { openTab, pushScreen } from '@/app/navigation';
import { Button, EmptyState, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePoints } from '@/hooks/useRecords';

import { StandCard } from './StandCard';
import { useStandList } from './useStandList';

export function StandListScreen(): ReactElement {
  const { t } = useTranslation('stand');
  const stands = useStandList();
  const hasPoints = usePoints().length > 0;
  return (
    <Screen
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      isScrollable={false}
      footer={
        hasPoints ? (
          <Button
            icon="add"
            label={t('editor.newTitle')}
            onPress={() => pushScreen('StandEditor', {})}
          />
        ) : (
          <Button icon="videocam" label={t('list.measure')} onPress={() => openTab('Measure')} />
        )
      }
    >
      <FlatList
        data={stands}
        renderItem={({ item }) => <StandCard stand={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="map-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: 0 },
});
