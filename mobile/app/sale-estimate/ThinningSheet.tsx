import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingSheet } from '@/components/stand/SettingSheet';
import { NumberField } from '@/components/ui';
import type { Sale } from '@/domain/sale/offers';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useUpdateStand } from '@/hooks/useUpdateStand';

const REMOVAL_RULE = { min: 1, max: 100, unit: '%' };

export function ThinningSheet({
  sale,
  onClose,
}: {
  sale: Sale;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('sale');
  const updateStand = useUpdateStand(sale.stand);
  const input = useNumberInput(REMOVAL_RULE, sale.estimate.removalPct);
  return (
    <SettingSheet
      title={t('thinning.title')}
      inputs={[input]}
      onSave={() => updateStand({ removalPct: input.value })}
      onClose={onClose}
    >
      <NumberField label={t('thinning.label')} input={input} hint={t('thinning.hint')} />
    </SettingSheet>
  );
}
