import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingSheet } from '@/components/stand/SettingSheet';
import { NumberField, Text } from '@/components/ui';
import type { Sale } from '@/domain/sale/offers';
import type { LogSpecies } from '@/domain/sale/products';
import { useFormat } from '@/hooks/useFormat';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useUpdateStand } from '@/hooks/useUpdateStand';

const LOG_SHARE_RULE = { min: 0, max: 100, unit: '%', isOptional: true };

export function LogShareSheet({
  sale,
  onClose,
}: {
  sale: Sale;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['sale', 'common']);
  const { formatPercent } = useFormat();
  const updateStand = useUpdateStand(sale.stand);
  const { logShares, taperLogShares } = sale.estimate;
  const findShare = (species: LogSpecies): number | undefined =>
    logShares.find((share) => share.species === species)?.sharePct;
  const inputs = {
    pine: useNumberInput(LOG_SHARE_RULE, findShare('pine')),
    spruce: useNumberInput(LOG_SHARE_RULE, findShare('spruce')),
    birch: useNumberInput(LOG_SHARE_RULE, findShare('birch')),
  };

  const saveShares = (): Promise<void> =>
    updateStand({
      // The shares describe this removal, so a later change of the default method must not apply.
      fellingMethod: sale.estimate.fellingMethod,
      logShares: taperLogShares.flatMap(({ species }) => {
        const sharePct = inputs[species].value;
        return sharePct === undefined ? [] : { species, sharePct };
      }),
    });

  return (
    <SettingSheet
      title={t('logShare.title')}
      inputs={Object.values(inputs)}
      onSave={saveShares}
      onClose={onClose}
    >
      <Text color="secondary">{t('logShare.intro')}</Text>
      {taperLogShares.map(({ species, sharePct }) => (
        <NumberField
          key={species}
          label={t(`common:species.${species}`)}
          input={inputs[species]}
          hint={t('logShare.hint', { share: formatPercent(sharePct) })}
        />
      ))}
    </SettingSheet>
  );
}
