import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Table, Tag, Text } from '@/components/ui';
import { FIGURE_DECIMALS } from '@/constants/figureDecimals';
import type { Tone } from '@/constants/theme';
import {
  COMPARED_FIGURES,
  compareFigure,
  getVolumeShares,
  type FigureComparison,
  type MeasuredFigures,
} from '@/domain/comparison';
import { OFFICIAL_SHARE_CLASSES } from '@/domain/officialSpecies';
import { useFormat } from '@/hooks/useFormat';
import type { Compartment } from '@/types/api';

type ComparisonTableProps = { figures: MeasuredFigures; compartment: Compartment };

function getTone({ isWithinTolerance }: FigureComparison): Tone {
  if (isWithinTolerance === undefined) return 'neutral';
  return isWithinTolerance ? 'success' : 'warning';
}

export function FigureTable({ figures, compartment }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const { formatNumber, formatSignedPercent } = useFormat();

  const rows = COMPARED_FIGURES.map((figure) => {
    const comparison = compareFigure(figure, figures, compartment);
    const { measured, official, differencePct } = comparison;
    const decimalCount = FIGURE_DECIMALS[figure];
    const difference = formatSignedPercent(differencePct);
    return {
      key: figure,
      title: t(`common:figures.${figure}.name`),
      subtitle:
        figure === 'trunks' ? t('common:units.trunksPerHa') : t(`common:figures.${figure}.unit`),
      explanation: t(`common:figures.${figure}.explanation`),
      cells: [
        formatNumber(measured, decimalCount),
        formatNumber(official, decimalCount),
        differencePct === undefined ? (
          difference
        ) : (
          <Tag key="difference" label={difference} tone={getTone(comparison)} />
        ),
      ],
    };
  });

  return (
    <Card>
      <Table
        columns={[
          { title: t('columns.measured'), isStrong: true, flex: 0.88 },
          { title: t('columns.official'), flex: 1.22 },
          { title: t('columns.difference'), flex: 1.2 },
        ]}
        rows={rows}
      />
    </Card>
  );
}

export function SpeciesTable({ figures, compartment }: ComparisonTableProps): ReactElement | null {
  const { t } = useTranslation(['compare', 'map']);
  const { formatPercent } = useFormat();
  const measured = getVolumeShares(figures);
  const official = compartment.speciesShares;
  if (!official) return null;

  return (
    <Card>
      <Text variant="label" isHeader>
        {t('speciesShares')}
      </Text>
      <Table
        columns={[
          { title: t('columns.measured'), isStrong: true, flex: 0.95 },
          { title: t('columns.official'), flex: 1.2 },
        ]}
        rows={OFFICIAL_SHARE_CLASSES.map(({ field, colorSpecies }) => ({
          key: field,
          title: t(`map:shares.${field}`),
          species: colorSpecies,
          cells: [formatPercent(measured?.[field]), formatPercent(official[field])],
        }))}
      />
    </Card>
  );
}
