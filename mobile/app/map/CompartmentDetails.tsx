import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, FigureRow, SpeciesDot, StandFigure, Text } from '@/components/ui';
import { spacing, type Colors } from '@/constants/theme';
import { OFFICIAL_SHARE_CLASSES } from '@/domain/officialSpecies';
import { useFormat } from '@/hooks/useFormat';
import { useStyles } from '@/hooks/useTheme';
import type { Compartment, Species } from '@/types/api';

/** Everything that the Forest Centre states about a compartment. */
export function CompartmentDetails({ compartment }: { compartment: Compartment }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { formatNumber, formatPercent, formatDate } = useFormat();
  const { speciesShares, proposedFelling, proposedFellingYear, inventoryDate, dataDate } =
    compartment;
  const formatVolume = (volumeM3Ha?: number): string | undefined =>
    volumeM3Ha === undefined
      ? undefined
      : `${formatNumber(volumeM3Ha)} ${t('common:units.m3PerHa')}`;

  return (
    <>
      {compartment.hasFellingRestriction && (
        <Banner
          tone="warning"
          title={t('compartment.restrictionTitle')}
          message={t('compartment.restrictionMessage')}
        />
      )}
      <FigureRow isInset>
        <StandFigure figure="volume" value={compartment.volumeM3Ha} />
        <StandFigure figure="basalArea" value={compartment.basalAreaM2Ha} />
        <StandFigure figure="age" value={compartment.ageYears} />
      </FigureRow>
      <FigureRow isInset>
        <StandFigure figure="meanDiameter" value={compartment.meanDiameterCm} />
        <StandFigure figure="meanHeight" value={compartment.meanHeightM} />
        <StandFigure figure="trunks" value={compartment.trunksPerHa} />
      </FigureRow>
      <View>
        {speciesShares &&
          OFFICIAL_SHARE_CLASSES.map(({ field, colorSpecies }) => (
            <DetailRow
              key={field}
              species={colorSpecies}
              name={t(`shares.${field}`)}
              value={formatPercent(speciesShares[field])}
            />
          ))}
        <DetailRow name={t('compartment.logs')} value={formatVolume(compartment.logM3Ha)} />
        <DetailRow name={t('compartment.pulpwood')} value={formatVolume(compartment.pulpM3Ha)} />
        <DetailRow
          name={t('compartment.proposedFelling')}
          value={
            proposedFelling &&
            [t(`proposedFellings.${proposedFelling}`), proposedFellingYear].join(' ').trim()
          }
        />
        <DetailRow
          name={t('compartment.inventoryDate')}
          value={inventoryDate && formatDate(inventoryDate)}
        />
        <DetailRow name={t('compartment.dataDate')} value={dataDate && formatDate(dataDate)} />
      </View>
      <Text variant="caption" color="secondary" align="center">
        {t('compartment.source')}
      </Text>
    </>
  );
}

type DetailRowProps = { name: string; value: string | undefined; species?: Species };

function DetailRow({ name, value = '—', species }: DetailRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.row}>
      {species && <SpeciesDot species={species} />}
      <Text color="secondary" style={styles.name}>
        {name}
      </Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: 10,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    name: { flexGrow: 1, flexShrink: 1 },
    value: { flexShrink: 1 },
  });
