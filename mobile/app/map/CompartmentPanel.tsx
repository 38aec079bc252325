import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import {
  Banner,
  Button,
  FigureRow,
  Sheet,
  SheetPanel,
  StandFigure,
  Tag,
  Text,
} from '@/components/ui';
import { AREA_DECIMALS } from '@/constants/figureDecimals';
import { getCompartmentStandId } from '@/domain/stand/standId';
import { useIsStackedLayout } from '@/hooks/useFontScale';
import { useFormat } from '@/hooks/useFormat';
import type { Compartment } from '@/types/api';

import { CompartmentDetails } from './CompartmentDetails';
import { ShortcutRow } from './ShortcutRow';
import { useMeasureHere } from './useMeasureHere';

type CompartmentPanelProps = { compartment: Compartment; onClose: () => void };

export function CompartmentPanel({ compartment, onClose }: CompartmentPanelProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { formatDecimal, formatMonth } = useFormat();
  const isStacked = useIsStackedLayout();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const { isLocating, measureHere } = useMeasureHere(compartment);
  const {
    areaHa,
    mainSpecies,
    developmentClass,
    inventoryDate,
    volumeM3Ha,
    basalAreaM2Ha,
    ageYears,
  } = compartment;
  const standId = getCompartmentStandId(compartment);

  const title = t('compartmentTitle', { number: compartment.number });
  const subtitle = [
    `${formatDecimal(areaHa, AREA_DECIMALS)} ${t('common:units.ha')}`,
    mainSpecies && t(`common:species.${mainSpecies}`),
    developmentClass && t(`developmentClasses.${developmentClass}`),
  ]
    .filter(Boolean)
    .join(' · ');
  const source = (
    <Text variant="caption" color="secondary" align="center">
      {inventoryDate
        ? t('compartment.inventoried', { month: formatMonth(inventoryDate) })
        : t('compartment.source')}
    </Text>
  );

  return (
    <>
      <SheetPanel
        title={title}
        subtitle={subtitle}
        onClose={onClose}
        footer={
          <>
            <Button
              icon="scan-circle-outline"
              label={t('measureHere')}
              isLoading={isLocating}
              onPress={measureHere}
            />
            {!isStacked && source}
          </>
        }
      >
        {compartment.hasFellingRestriction && (
          <Tag tone="warning" icon="warning-outline" label={t('compartment.restrictionTitle')} />
        )}
        {(volumeM3Ha ?? basalAreaM2Ha ?? ageYears) === undefined ? (
          <Banner tone="neutral" message={t('compartment.noTreeData')} />
        ) : (
          <FigureRow isInset>
            <StandFigure figure="volume" value={volumeM3Ha} />
            <StandFigure figure="basalArea" value={basalAreaM2Ha} />
            <StandFigure figure="age" value={ageYears} />
          </FigureRow>
        )}
        <ShortcutRow
          shortcuts={[
            {
              icon: 'list-outline',
              label: t('compartment.details'),
              onPress: () => setAreDetailsOpen(true),
            },
            {
              icon: 'stats-chart-outline',
              label: t('compartment.standEstimate'),
              onPress: () => pushScreen('StandEstimate', { standId }),
            },
            {
              icon: 'cash-outline',
              label: t('compartment.saleEstimate'),
              onPress: () => pushScreen('SaleEstimate', { standId }),
            },
          ]}
        />
        {isStacked && source}
      </SheetPanel>
      <Sheet
        isOpen={areDetailsOpen}
        title={title}
        subtitle={subtitle}
        onClose={() => setAreDetailsOpen(false)}
      >
        <CompartmentDetails compartment={compartment} />
      </Sheet>
    </>
  );
}
