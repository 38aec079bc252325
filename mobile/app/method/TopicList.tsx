import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListCard, Text, type IconName } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { method } from '@/locales/en/method';

type Topic = keyof typeof method.topics;

const TOPIC_ICONS: Record<Topic, IconName> = {
  counting: 'scan-outline',
  diameter: 'resize-outline',
  volume: 'cube-outline',
  value: 'logo-euro',
  reliability: 'checkmark-done-outline',
  prices: 'pricetag-outline',
  compartments: 'leaf-outline',
  boundaries: 'map-outline',
  uploads: 'cloud-upload-outline',
  freeStorage: 'phone-portrait-outline',
  proStorage: 'cloud-done-outline',
  deletion: 'trash-outline',
};

export function TopicList({ topics }: { topics: Topic[] }): ReactElement {
  const { t } = useTranslation('method');
  return (
    <ListCard>
      {topics.map((topic) => (
        <View key={topic} style={styles.topic}>
          <View style={styles.titleRow}>
            <IconTile icon={TOPIC_ICONS[topic]} />
            <Text variant="label" isHeader style={styles.title}>
              {t(`topics.${topic}.title`)}
            </Text>
          </View>
          <Text>{t(`topics.${topic}.text`)}</Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.sm, paddingVertical: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
