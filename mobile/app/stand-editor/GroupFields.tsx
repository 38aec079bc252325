import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NumberField, SectionTitle, Text, TextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/constants/inputRules';
import { spacing } from '@/constants/theme';

import type { GroupForm } from './useGroupForm';

/** The fields above the list of points. */
export function GroupFields({ form }: { form: GroupForm }): ReactElement {
  const { t } = useTranslation('stand');
  return (
    <View style={styles.fields}>
      <TextField
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        value={form.name}
        onChangeText={form.setName}
        error={form.nameError}
        maxLength={MAX_NAME_LENGTH}
      />
      <NumberField label={t('area.label')} input={form.area} />
      <View style={styles.pointsTitle}>
        <SectionTitle title={t('editor.points')} />
        <Text color={form.pointsError ? 'danger' : 'secondary'} aria-live="polite">
          {form.pointsError ?? t('editor.selected', { count: form.pointIds.length })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  pointsTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
