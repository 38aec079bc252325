import type { DevelopmentClass, FellingMethod } from '@/types/api';

export const FELLING_METHODS: readonly FellingMethod[] = [
  'final_felling',
  'thinning',
  'first_thinning',
];

/** A young thinning stand has a mean diameter of at most 16 cm. */
const MAX_FIRST_THINNING_DIAMETER_CM = 16;
/** The recommended regeneration diameter varies by site and species; this is a mid-range value. */
const MIN_FINAL_FELLING_DIAMETER_CM = 26;

/** Open areas and seedling stands have no felling of their own. */
const METHODS_BY_CLASS: Partial<Record<DevelopmentClass, FellingMethod>> = {
  young_thinning: 'first_thinning',
  advanced_thinning: 'thinning',
  uneven_aged: 'thinning',
  mature: 'final_felling',
  shelterwood: 'final_felling',
  seed_trees: 'final_felling',
  seedlings_with_overstorey: 'final_felling',
};

/** Follows the official development class, else the measured mean diameter. */
export function getDefaultFellingMethod(
  developmentClass: DevelopmentClass | undefined,
  meanDiameterCm = 0,
): FellingMethod {
  const officialMethod = developmentClass && METHODS_BY_CLASS[developmentClass];
  if (officialMethod) return officialMethod;
  if (meanDiameterCm <= MAX_FIRST_THINNING_DIAMETER_CM) return 'first_thinning';
  return meanDiameterCm < MIN_FINAL_FELLING_DIAMETER_CM ? 'thinning' : 'final_felling';
}
