import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SummaryCard, Text } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useSave } from '@/hooks/useSave';
import type { StoredMeasurement } from '@/types/records';

import { Disclaimer } from './Disclaimer';
import { ResultLayout } from './ResultLayout';

/** A spot where the analysis found no trees and the user confirmed that there are none. */
export function TreelessResult({ measurement }: { measurement: StoredMeasurement }): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  const { updateMeasurement } = useActions();
  const save = useSave();
  return (
    <ResultLayout
      measurement={measurement}
      footer={
        <Button
          label={t('treeless.undo')}
          variant="secondary"
          onPress={() =>
            void save(updateMeasurement(measurement.id, { isTreelessConfirmed: false }))
          }
        />
      }
    >
      <SummaryCard overline={t('treeless.title')} value="0" unit={t('common:units.m3PerHa')}>
        <Text color="secondary">{t('treeless.confirmed')}</Text>
      </SummaryCard>
      <Disclaimer />
    </ResultLayout>
  );
}
