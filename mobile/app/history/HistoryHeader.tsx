import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pushScreen } from '@/app/navigation';
import { QueueBanner } from '@/components/measurement/QueueBanner';
import { SignInBanner } from '@/components/measurement/SignInBanner';
import { Button, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { isPending } from '@/domain/quota';
import { useMeasurements, usePoints } from '@/hooks/useRecords';
import { useSession } from '@/hooks/useSession';

import { UnreadableRecordsBanner } from './UnreadableRecordsBanner';

/** The title and totals, then `children`, then the notices on storage and the upload queue. */
export function HistoryHeader({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const measurements = useMeasurements();
  const points = usePoints();
  const { isSignInRequired } = useSession();
  const unsentCount = measurements.filter(
    (measurement) => isPending(measurement) && measurement.status !== 'analysing',
  ).length;

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {measurements.length > 0 && (
            <Text variant="caption" color="secondary">
              {t('common:counts.measurements', { count: measurements.length })} ·{' '}
              {t('common:counts.points', { count: points.length })}
            </Text>
          )}
          <Text variant="largeTitle" isHeader>
            {t('common:tabs.History')}
          </Text>
        </View>
        {points.length > 0 && (
          <Button
            label={t('stands')}
            icon="layers-outline"
            variant="secondary"
            isCompact
            onPress={() => pushScreen('StandList')}
          />
        )}
      </View>
      {children}
      <UnreadableRecordsBanner />
      {unsentCount > 0 && <QueueBanner title={t('queue.title', { count: unsentCount })} />}
      {unsentCount === 0 && isSignInRequired && <SignInBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
