import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeciesChips } from '@/components/species/SpeciesChips';
import { IconButton, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Species } from '@/types/api';

type MoveTrunksBarProps = {
  trunkCount: number;
  onMove: (species: Species) => void;
  onCancel: () => void;
};

export function MoveTrunksBar({ trunkCount, onMove, onCancel }: MoveTrunksBarProps): ReactElement {
  const { t } = useTranslation('trees');
  const title = t('grid.move', { count: trunkCount });
  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="label" aria-live="polite" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" variant="plain" label={t('grid.clear')} onPress={onCancel} />
      </View>
      <SpeciesChips label={title} role="button" onPress={onMove} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginEnd: -spacing.md,
  },
  title: { flex: 1 },
});
