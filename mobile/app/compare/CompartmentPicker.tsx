import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompartmentChip } from '@/components/map/CompartmentChip';
import { Card, ChipRow, Text } from '@/components/ui';
import type { NearbyCompartment } from '@/domain/compartments';
import { useActions } from '@/hooks/useActions';
import { useSave } from '@/hooks/useSave';
import type { Compartment } from '@/types/api';

type CompartmentPickerProps = {
  pointId: string;
  options: NearbyCompartment[];
  selected?: Compartment;
};

/** The choice is saved on the point, so stand estimates follow it. */
export function CompartmentPicker({
  pointId,
  options,
  selected,
}: CompartmentPickerProps): ReactElement {
  const { t } = useTranslation('compare');
  const { updatePoint } = useActions();
  const save = useSave();

  function selectCompartment({ id, propertyId }: Compartment): void {
    void save(updatePoint(pointId, { propertyId, compartmentId: id }));
  }

  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{t('border.title')}</Text>
        <Text variant="caption" color="secondary">
          {t('border.message')}
        </Text>
      </View>
      <ChipRow isWrapping>
        {options.map(({ compartment }) => (
          <CompartmentChip
            key={`${compartment.propertyId}/${compartment.id}`}
            compartment={compartment}
            hasPropertyId={options.some(
              (other) => other.compartment.propertyId !== compartment.propertyId,
            )}
            isSelected={compartment === selected}
            onPress={selectCompartment}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
