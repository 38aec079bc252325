import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { useResultMark } from '@/components/measurement/useResultMark';
import { Banner, SegmentedControl, Tag, Text } from '@/components/ui';
import { compareFigure } from '@/domain/comparison';
import { getCompartmentStandId } from '@/domain/stand/standId';
import { useFormat } from '@/hooks/useFormat';
import { useStandMean } from '@/hooks/useStandMean';
import type { Compartment } from '@/types/api';
import type { ResultSummary, StoredMeasurement } from '@/types/records';

import { FigureTable, SpeciesTable } from './ComparisonTables';
import { VolumeCard } from './VolumeCard';

export type FinishedMeasurement = StoredMeasurement & { summary: ResultSummary };

type ComparisonProps = { measurement: FinishedMeasurement; compartment: Compartment };

export function Comparison({ measurement, compartment }: ComparisonProps): ReactElement {
  const { t } = useTranslation(['compare', 'map']);
  const { formatDate } = useFormat();
  const [basis, setBasis] = useState<'point' | 'stand'>('point');
  const standId = getCompartmentStandId(compartment);
  const standMean = useStandMean(standId);
  const hasSeveralPlots = standMean !== undefined && standMean.plotCount > 1;
  const isStandMean = hasSeveralPlots && basis === 'stand';
  const figures = isStandMean ? standMean : measurement.summary;
  const mark = useResultMark(isStandMean ? standMean : measurement);
  const { inventoryDate, dataDate } = compartment;

  const dates = [
    !isStandMean && t('dates.measured', { date: formatDate(measurement.recordedAt) }),
    inventoryDate && t('dates.inventory', { date: formatDate(inventoryDate) }),
    dataDate && t('dates.growth', { date: formatDate(dataDate) }),
  ];

  return (
    <>
      {hasSeveralPlots && (
        <SegmentedControl
          label={t('basis.label')}
          value={basis}
          onChange={setBasis}
          options={[
            { value: 'point', label: t('basis.point') },
            { value: 'stand', label: t('basis.stand', { plotCount: standMean.plotCount }) },
          ]}
        />
      )}
      {mark && <Tag {...mark} />}
      <VolumeCard
        volume={compareFigure('volume', figures, compartment)}
        measuredLabel={t(isStandMean ? 'yourMean' : 'yourMeasurement')}
      />
      <FigureTable figures={figures} compartment={compartment} />
      <Text variant="caption" color="secondary">
        {dates.filter(Boolean).join(' ')}
      </Text>
      {isStandMean ? (
        <Banner
          message={t('advice.stand')}
          action={{
            label: t('map:compartment.standEstimate'),
            onPress: () => pushScreen('StandEstimate', { standId }),
          }}
        />
      ) : (
        <Banner message={t(hasSeveralPlots ? 'advice.useMean' : 'advice.measureMore')} />
      )}
      <SpeciesTable figures={figures} compartment={compartment} />
      <Text variant="caption" color="secondary">
        {t('tolerance')} {t('map:compartment.source')}.
      </Text>
    </>
  );
}
