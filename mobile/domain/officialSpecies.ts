import type { OfficialSpecies, OfficialSpeciesShares, Species } from '@/types/api';

/** Returns the species whose colour stands for one of the Forest Centre's classes. */
export function getColorSpecies(species: OfficialSpecies): Species {
  return species === 'broadleaf' || species === 'other_conifer' ? 'other_broadleaf' : species;
}

type ShareClass = { field: keyof OfficialSpeciesShares; colorSpecies: Species };

export const OFFICIAL_SHARE_CLASSES: readonly ShareClass[] = [
  { field: 'pinePct', colorSpecies: 'pine' },
  { field: 'sprucePct', colorSpecies: 'spruce' },
  { field: 'otherPct', colorSpecies: 'other_broadleaf' },
];
