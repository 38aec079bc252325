import { hasTrees, summarizeConfirmation, type Plot } from '@/domain/stand/plots';
import { MIN_INTERVAL_PLOT_COUNT, type Interval } from '@/domain/stand/sampling';
import type { StandDetails, StandInfo } from '@/domain/stand/standInfo';
import type { Species, Stand } from '@/types/api';

import { i18n } from '../i18n';
import { formatArea, getCurrentFormatter, joinFacts } from './quantities';

/** A warning that a screen shows as a banner and a report prints. */
export type Notice = { title: string; message: string };

export function getStandTitle({ reference, compartment, name = '' }: StandInfo): string {
  if (reference.kind !== 'compartment') return name;
  return compartment
    ? i18n.t('map:compartmentTitle', { number: compartment.number })
    : i18n.t('stand:unknownCompartment', { propertyId: reference.propertyId });
}

export function describeStandSize(areaHa: number | undefined, plotCount: number): string {
  return joinFacts(
    areaHa !== undefined && formatArea(areaHa),
    plotCount > 0 && i18n.t('counts.points', { count: plotCount }),
  );
}

/** Returns a screen's subtitle, such as "Compartment 21 · 2.2 ha · 6 points". */
export function describeStand(stand: StandDetails): string {
  return joinFacts(getStandTitle(stand), describeStandSize(stand.areaHa, stand.plots.length));
}

export function describeInterval(
  interval: Pick<Interval, 'lower' | 'upper'> | undefined,
  plotCount: number,
  unit: string,
): string {
  if (plotCount < MIN_INTERVAL_PLOT_COUNT) return i18n.t('stand:interval.missing');
  if (!interval) return i18n.t('stand:interval.treeless');
  const { formatNumber } = getCurrentFormatter();
  return i18n.t('stand:interval.range', {
    lower: formatNumber(interval.lower),
    upper: formatNumber(interval.upper),
    unit,
  });
}

export function listSpeciesNames(species: readonly Species[]): string {
  return species.map((name) => i18n.t(`species.${name}`).toLowerCase()).join(', ');
}

export function describeConfirmation(plots: readonly Plot[]): string {
  const { plotCount, confirmedPlotCount, species } = summarizeConfirmation(plots);
  if (confirmedPlotCount === 0) return i18n.t('stand:confirmation.none');
  return i18n.t(`stand:confirmation.${confirmedPlotCount === plotCount ? 'all' : 'some'}`, {
    confirmed: confirmedPlotCount,
    total: plotCount,
    species: listSpeciesNames(species),
  });
}

/** Names the user's own inputs that a compartment's row in a property summary rests on. */
export function describeOwnSettings(settings: Stand | undefined, plots: readonly Plot[]): string {
  return joinFacts(
    settings?.areaHa !== undefined && i18n.t('property:ownArea'),
    plots.some(hasTrees) && Boolean(settings?.logShares.length) && i18n.t('property:ownLogShares'),
  );
}

export function getRecalculationNotice(
  plots: readonly Pick<Plot, 'measurement'>[],
): Notice | undefined {
  if (plots.some(({ measurement }) => measurement.rejectedInput)) {
    return { title: i18n.t('marks.rejected'), message: i18n.t('stand:rejectedEdit') };
  }
  if (!plots.some(({ measurement }) => measurement.isAwaitingRecalculation)) return undefined;
  return { title: i18n.t('marks.awaitingRecalculation'), message: i18n.t('stand:recalculation') };
}

export function getMissingAreaNotice({ areaHa }: StandInfo): Notice | undefined {
  if (areaHa !== undefined) return undefined;
  return { title: i18n.t('stand:area.missingTitle'), message: i18n.t('stand:area.missingMessage') };
}
