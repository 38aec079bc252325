import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow, FilterChip } from '@/components/ui';
import { ALL_SPECIES } from '@/domain/speciesAnswer';
import type { Species } from '@/types/api';

type SpeciesChipsProps = {
  /** The accessible name of the group. */
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  selectedSpecies?: readonly Species[];
  disabledSpecies?: readonly Species[];
  onPress: (species: Species) => void;
};

export function SpeciesChips({
  label,
  role,
  selectedSpecies,
  disabledSpecies,
  onPress,
}: SpeciesChipsProps): ReactElement {
  const { t } = useTranslation(['species', 'common']);
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
      <ChipRow isWrapping>
        {ALL_SPECIES.map((species) => (
          <FilterChip
            key={species}
            role={role}
            species={species}
            label={species === 'other_broadleaf' ? t('other') : t(`common:species.${species}`)}
            isSelected={selectedSpecies?.includes(species)}
            isDisabled={disabledSpecies?.includes(species)}
            isStretched
            onPress={() => onPress(species)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
