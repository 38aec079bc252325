import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui';
import { getColorSpecies } from '@/domain/officialSpecies';
import type { Compartment } from '@/types/api';

type CompartmentChipProps = {
  compartment: Compartment;
  onPress: (compartment: Compartment) => void;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  hasPropertyId?: boolean;
};

export function CompartmentChip({
  compartment,
  onPress,
  isSelected,
  hasPropertyId,
}: CompartmentChipProps): ReactElement {
  const { t } = useTranslation();
  const { number, mainSpecies, propertyId } = compartment;
  const parts = [number, mainSpecies && t(`species.${mainSpecies}`), hasPropertyId && propertyId];
  return (
    <FilterChip
      role={isSelected === undefined ? 'button' : 'radio'}
      label={parts.filter(Boolean).join(' · ')}
      species={mainSpecies && getColorSpecies(mainSpecies)}
      isSelected={isSelected}
      onPress={() => onPress(compartment)}
    />
  );
}
