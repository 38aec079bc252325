import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation, SegmentedControl } from '@/components/ui';
import { FELLING_METHODS } from '@/domain/sale/fellingMethod';
import type { Sale } from '@/domain/sale/offers';
import { useSave } from '@/hooks/useSave';
import { useUpdateStand } from '@/hooks/useUpdateStand';
import type { FellingMethod } from '@/types/api';

export function FellingMethodPicker({ sale: { stand, estimate } }: { sale: Sale }): ReactElement {
  const { t } = useTranslation('sale');
  const updateStand = useUpdateStand(stand);
  const save = useSave();

  // A final felling's log shares would overvalue the small trees of a thinning, so they are cleared.
  async function changeMethod(fellingMethod: FellingMethod): Promise<void> {
    if (fellingMethod === estimate.fellingMethod) return;
    const isConfirmed =
      estimate.logShares.length === 0 ||
      (await requestConfirmation({
        title: t('logShare.resetTitle'),
        message: t('logShare.resetMessage'),
        confirmLabel: t('logShare.reset'),
      }));
    if (isConfirmed) await save(updateStand({ fellingMethod, logShares: [] }));
  }

  return (
    <SegmentedControl
      label={t('fellingMethod')}
      options={FELLING_METHODS.map((value) => ({ value, label: t(`shortMethods.${value}`) }))}
      value={estimate.fellingMethod}
      onChange={(method) => void changeMethod(method)}
    />
  );
}
