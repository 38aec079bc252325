import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FigureRow, SpeciesBar, StandFigure, Table } from '@/components/ui';
import type { StandMean } from '@/domain/stand/standMean';
import { useFormat } from '@/hooks/useFormat';

/** The stand's mean tree and its species. */
export function MeanCard({
  mean,
  areaHa,
}: {
  mean: StandMean;
  areaHa: number | undefined;
}): ReactElement {
  const { t } = useTranslation(['stand', 'common']);
  const { formatNumber, formatPercent } = useFormat();
  return (
    <Card>
      <FigureRow>
        <StandFigure figure="meanDiameter" value={mean.meanDiameterCm} />
        <StandFigure figure="meanHeight" value={mean.meanHeightM} />
        <StandFigure figure="trunks" value={mean.trunksPerHa} />
      </FigureRow>
      <SpeciesBar shares={mean.species} />
      <Table
        columns={[
          { title: t('species.share') },
          { title: t('common:units.m3PerHa') },
          ...(areaHa === undefined
            ? []
            : [{ title: t('common:units.m3'), isStrong: true, flex: 1.25 }]),
        ]}
        rows={mean.species.map(({ species, shareBasalPct, volumeM3Ha }) => ({
          key: species,
          species,
          title: t(`common:species.${species}`),
          cells: [
            formatPercent(shareBasalPct),
            formatNumber(volumeM3Ha),
            formatNumber(areaHa && volumeM3Ha * areaHa),
          ],
        }))}
      />
    </Card>
  );
}
