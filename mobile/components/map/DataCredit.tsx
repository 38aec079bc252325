import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showExplanation, Text, Touchable } from '@/components/ui';
import { mapMarkerColors, radius, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

/** Names the data's producers. A tap shows the full credits that their licences ask for. */
export function DataCredit({ fetchedAt }: { fetchedAt: string }): ReactElement {
  const { t } = useTranslation('map');
  const month = useFormat().formatMonth(fetchedAt);
  const message = [
    t('credits.landSurvey', { month }),
    t('credits.forestCentre', { month }),
    t('credits.licence'),
  ].join('\n\n');
  return (
    <Touchable
      label={`${t('credits.title')}: ${t('credits.short')}`}
      onPress={() => showExplanation({ title: t('credits.title'), message })}
      style={styles.target}
    >
      <View style={styles.tag}>
        <Text variant="caption" style={styles.text}>
          {t('credits.short')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'flex-end' },
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
    backgroundColor: mapMarkerColors.labelFill,
  },
  text: { color: mapMarkerColors.light },
});
