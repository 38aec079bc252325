import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SpeciesBar, Table, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { SpeciesShare } from '@/types/api';

export function SpeciesCard({ shares }: { shares: readonly SpeciesShare[] }): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  const { formatNumber, formatPercent } = useFormat();
  return (
    <Card>
      <SpeciesBar shares={shares} />
      <Table
        columns={[
          { title: t('species.share'), flex: 1.2 },
          { title: t('common:assortments.log'), flex: 0.95 },
          { title: t('common:assortments.pulp'), flex: 0.95 },
          { title: t('common:units.m3PerHa'), flex: 1.1, isStrong: true },
        ]}
        rows={shares.map(({ species, shareBasalPct, logM3Ha, pulpM3Ha, volumeM3Ha }) => ({
          key: species,
          species,
          title: t(`common:species.${species}`),
          cells: [
            formatPercent(shareBasalPct),
            formatNumber(logM3Ha),
            formatNumber(pulpM3Ha),
            formatNumber(volumeM3Ha),
          ],
        }))}
      />
      <Text variant="caption" color="secondary">
        {t('species.fixedShares')}
      </Text>
    </Card>
  );
}
