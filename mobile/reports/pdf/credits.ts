import { getCurrentFormatter } from '@/locales/descriptions/quantities';
import { i18n } from '@/locales/i18n';
import type { PriceSet } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

/** Returns the attributions that the open data's licence requires. */
export function listCredits(
  priceSet: PriceSet | undefined,
  property: PropertyDetails | undefined,
): string[] {
  const { formatDate, formatMonth } = getCurrentFormatter();
  const credits: string[] = [];
  if (priceSet) {
    const { period, date } = priceSet;
    credits.push(
      i18n.t('report:credits.luke', { month: formatMonth(period), date: formatDate(date) }),
    );
  }
  if (property) {
    const month = formatMonth(property.fetchedAt);
    credits.push(
      i18n.t('map:credits.forestCentre', { month }),
      i18n.t('map:credits.landSurvey', { month }),
    );
  }
  return credits;
}
