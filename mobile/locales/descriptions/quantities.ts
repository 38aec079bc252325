import { AREA_DECIMALS } from '@/constants/figureDecimals';
import { getFormatter, MISSING_VALUE, type Formatter } from '@/domain/format';
import { TARGET_MARGIN_PCT, type Interval } from '@/domain/stand/sampling';
import { roundEuros } from '@/domain/valuation';

import { i18n } from '../i18n';

/** Returns the formatter of the current language, for code outside React. */
export function getCurrentFormatter(): Formatter {
  return getFormatter(i18n.language === 'fi' ? 'fi' : 'en');
}

/** Joins the facts that are present with middle dots. */
export function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatArea(areaHa: number): string {
  return `${getCurrentFormatter().formatDecimal(areaHa, AREA_DECIMALS)}\u00A0ha`;
}

/** Rounds to 1 m³ and omits the unit. A volume that exists is never shown as zero. */
export function formatVolumeNumber(volumeM3: number | null): string {
  const isBelowRounding = volumeM3 !== null && volumeM3 > 0 && volumeM3 < 0.5;
  return isBelowRounding ? '<1' : getCurrentFormatter().formatNumber(volumeM3);
}

export function formatVolume(volumeM3: number): string {
  return `${formatVolumeNumber(volumeM3)}\u00A0m³`;
}

export function formatVolumePerHa(volumeM3Ha: number): string {
  return `${getCurrentFormatter().formatNumber(volumeM3Ha)}\u00A0m³/ha`;
}

/** Rounds to 10 €. */
export function formatValue(valueEur: number | null): string {
  return getCurrentFormatter().formatEuros(roundEuros(valueEur));
}

/** Rounds to 10 € and shows the sign. */
export function formatValueDifference(differenceEur: number): string {
  return `${getCurrentFormatter().formatSigned(roundEuros(differenceEur))}\u00A0€`;
}

export function formatUnitPrice(eurPerM3: number): string {
  return `${getCurrentFormatter().formatNumber(eurPerM3, 2)}\u00A0€/m³`;
}

export function formatMargin(interval: Interval | undefined): string {
  if (!interval) return MISSING_VALUE;
  // A margin that misses the target is never rounded down to it.
  const minimumPct = interval.marginPct > TARGET_MARGIN_PCT ? TARGET_MARGIN_PCT + 1 : 0;
  return `±${getCurrentFormatter().formatPercent(Math.max(interval.marginPct, minimumPct))}`;
}
