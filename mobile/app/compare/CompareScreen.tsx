import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, openTab } from '@/app/navigation';
import type { ScreenParams } from '@/app/navigation/routes';
import { Button, EmptyState, IconButton, Screen } from '@/components/ui';
import { useMeasurement, usePoint } from '@/hooks/useRecords';
import type { StoredPoint } from '@/types/records';

import { CompartmentPicker } from './CompartmentPicker';
import { Comparison, type FinishedMeasurement } from './Comparison';
import { MissingDataState } from './MissingDataState';
import { useCompartmentChoice } from './useCompartmentChoice';

export function CompareScreen({ measurementId }: ScreenParams['Compare']): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const measurement = useMeasurement(measurementId);
  const point = usePoint(measurement?.pointId);

  if (!measurement?.summary || !point) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="git-compare-outline"
          title={t('noResult.title')}
          message={t('noResult.message')}
          action={{ label: t('common:actions.close'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <PointComparison point={point} measurement={{ ...measurement, summary: measurement.summary }} />
  );
}

type PointComparisonProps = { point: StoredPoint; measurement: FinishedMeasurement };

function PointComparison({ point, measurement }: PointComparisonProps): ReactElement {
  const { t } = useTranslation(['compare', 'map']);
  const { selected, options, ...request } = useCompartmentChoice(point, measurement.gpsAccuracyM);
  const showOnMap = (): void => openTab('Map', { pointId: point.id });

  return (
    <Screen
      title={t('title')}
      subtitle={
        selected
          ? `${point.name} · ${t('map:compartmentTitle', { number: selected.number })}`
          : point.name
      }
      headerAction={
        selected && <IconButton icon="map-outline" label={t('showOnMap')} onPress={showOnMap} />
      }
      footer={
        selected && (
          <Button icon="add" label={t('measureAnother')} onPress={() => openTab('Measure')} />
        )
      }
    >
      {options.some(({ compartment }) => compartment !== selected) && (
        <CompartmentPicker pointId={point.id} options={options} selected={selected} />
      )}
      {selected ? (
        <Comparison measurement={measurement} compartment={selected} />
      ) : (
        <MissingDataState request={request} onShowMap={showOnMap} />
      )}
    </Screen>
  );
}
