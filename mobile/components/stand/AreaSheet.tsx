import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/ui';
import { AREA_RULE } from '@/constants/inputRules';
import type { StandInfo } from '@/domain/stand/standInfo';
import { useActions } from '@/hooks/useActions';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useUpdateStand } from '@/hooks/useUpdateStand';
import { formatArea } from '@/locales/descriptions/quantities';

import { SettingSheet } from './SettingSheet';

export function AreaSheet({
  stand,
  onClose,
}: {
  stand: StandInfo;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('stand');
  const { updateMeasurement } = useActions();
  const updateStand = useUpdateStand(stand);
  const { reference, compartment } = stand;
  const input = useNumberInput(
    { ...AREA_RULE, isOptional: reference.kind !== 'group' },
    compartment ? stand.settings?.areaHa : stand.areaHa,
  );

  // A single measurement shares its area with Result.
  const saveArea = (): Promise<void> =>
    reference.kind === 'measurement'
      ? updateMeasurement(reference.measurementId, { areaHa: input.value })
      : updateStand({ areaHa: input.value });

  return (
    <SettingSheet title={t('area.title')} inputs={[input]} onSave={saveArea} onClose={onClose}>
      <NumberField
        label={t('area.label')}
        input={input}
        hint={compartment && t('area.officialHint', { area: formatArea(compartment.areaHa) })}
      />
    </SettingSheet>
  );
}
