import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { PriceSet } from '@/types/api';

/** Returns a function that names where and when prices were paid: "Keski-Suomi, November 2026". */
export function usePriceSource(): (source: Pick<PriceSet, 'region' | 'period'>) => string {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return ({ region, period }) => `${t(`priceRegions.${region}`)}, ${formatMonth(period)}`;
}
