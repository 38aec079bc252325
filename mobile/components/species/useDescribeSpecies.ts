import { useTranslation } from 'react-i18next';

import type { Species } from '@/types/api';

/** Returns a function that words a species list, most common first: "Mostly pine, some birch". */
export function useDescribeSpecies(): (speciesList: readonly Species[]) => string {
  const { t } = useTranslation('species');
  return (speciesList) => {
    const [main, ...others] = speciesList.map((species) => t(`inSentence.${species}`));
    const last = others.pop();
    if (last === undefined) return t('pure', { main });
    return t('mixed', {
      main,
      others: others.length > 0 ? t('list', { first: others.join(', '), last }) : last,
    });
  };
}
