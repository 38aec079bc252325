import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { AreaRow } from '@/components/stand/AreaControls';
import { PlotAdviceRow } from '@/components/stand/PlotAdviceRow';
import { ListCard, ListRow, SectionTitle } from '@/components/ui';
import type { Sale } from '@/domain/sale/offers';
import { useFormat } from '@/hooks/useFormat';
import { listLogShares } from '@/locales/descriptions/sale';

import { LogShareSheet } from './LogShareSheet';
import { ThinningSheet } from './ThinningSheet';

export function SaleSettings({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation(['sale', 'stand']);
  const { formatPercent } = useFormat();
  const [openSheet, setOpenSheet] = useState<'thinning' | 'logShare'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { stand, estimate } = sale;
  const exclusionCount = stand.exclusions.length;
  return (
    <>
      <SectionTitle title={t('settings')} />
      <ListCard>
        <AreaRow stand={stand} />
        {estimate.fellingMethod !== 'final_felling' && (
          <ListRow
            icon="pie-chart-outline"
            title={t('thinning.title')}
            subtitle={t('thinning.summary', { share: formatPercent(estimate.removalPct) })}
            onPress={() => setOpenSheet('thinning')}
          />
        )}
        {estimate.taperLogShares.length > 0 && (
          <ListRow
            icon="options-outline"
            title={t('logShare.title')}
            subtitle={
              estimate.logShares.length > 0
                ? t('logShare.own', { shares: listLogShares(estimate.logShares) })
                : t('logShare.fromTaper')
            }
            onPress={() => setOpenSheet('logShare')}
          />
        )}
        <ListRow
          icon="stats-chart-outline"
          title={t('stand:title')}
          subtitle={
            exclusionCount > 0
              ? t('stand:exclusions.notice', { count: exclusionCount })
              : t('standEstimate')
          }
          onPress={() => pushScreen('StandEstimate', { standId: stand.id })}
        />
        <PlotAdviceRow stand={stand} />
      </ListCard>
      {openSheet === 'thinning' && <ThinningSheet sale={sale} onClose={closeSheet} />}
      {openSheet === 'logShare' && <LogShareSheet sale={sale} onClose={closeSheet} />}
    </>
  );
}
