import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen, type ScreenParams } from '@/app/navigation';
import { AreaRow, MissingAreaBanner } from '@/components/stand/AreaControls';
import { EditGroupButton } from '@/components/stand/EditGroupButton';
import { ExclusionList } from '@/components/stand/ExclusionList';
import { NoticeBanner } from '@/components/stand/NoticeBanner';
import { PlotAdviceRow } from '@/components/stand/PlotAdviceRow';
import { StandGate } from '@/components/stand/StandGate';
import { TreelessBanners } from '@/components/stand/TreelessBanners';
import { Button, ListCard, Screen, Text } from '@/components/ui';
import type { StandDetails } from '@/domain/stand/standInfo';
import { calculateStandMean, calculateVolumeInterval } from '@/domain/stand/standMean';
import { describeStand, getRecalculationNotice } from '@/locales/descriptions/stand';

import { DiameterChart } from './DiameterChart';
import { MeanCard } from './MeanCard';
import { PlotList } from './PlotList';
import { VolumeSummaryCard } from './VolumeSummaryCard';

function StandOverview({ stand }: { stand: StandDetails }): ReactElement | null {
  const { t } = useTranslation(['stand', 'sale', 'common']);
  const mean = calculateStandMean(stand.plots);
  const interval = calculateVolumeInterval(stand.plots);
  if (!mean) return null;
  return (
    <Screen
      title={t('title')}
      subtitle={describeStand(stand)}
      headerAction={<EditGroupButton stand={stand} />}
      footer={
        <Button
          icon="cash-outline"
          label={t('sale:title')}
          onPress={() => pushScreen('SaleEstimate', { standId: stand.id })}
        />
      }
    >
      <VolumeSummaryCard mean={mean} interval={interval} areaHa={stand.areaHa} />
      {interval && (
        <Text variant="caption" color="secondary">
          {t('interval.explanation')}
        </Text>
      )}
      <NoticeBanner icon="sync-outline" notice={getRecalculationNotice(stand.plots)} />
      <TreelessBanners exclusions={stand.exclusions} />
      <MissingAreaBanner stand={stand} />
      <ListCard>
        <PlotAdviceRow stand={stand} />
        {stand.areaHa !== undefined && <AreaRow stand={stand} />}
      </ListCard>
      {mean.species.length > 0 && (
        <>
          <MeanCard mean={mean} areaHa={stand.areaHa} />
          <DiameterChart plots={stand.plots} species={mean.species.map(({ species }) => species)} />
        </>
      )}
      <PlotList plots={stand.plots} />
      <ExclusionList exclusions={stand.exclusions} />
      <Text variant="caption" color="secondary" align="center">
        {t('plots.rule')} {t('common:disclaimer')}
      </Text>
    </Screen>
  );
}

export function StandEstimateScreen({ standId }: ScreenParams['StandEstimate']): ReactElement {
  const { t } = useTranslation('stand');
  return (
    <StandGate standId={standId} title={t('title')}>
      {(stand) => <StandOverview stand={stand} />}
    </StandGate>
  );
}
