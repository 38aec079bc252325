import type { AssortmentVolumes } from '@/domain/valuation';
import type { Compartment, OfficialSpeciesShares } from '@/types/api';

/** Falls back to the main species when the compartment has no shares. */
function getShares({ speciesShares, mainSpecies }: Compartment): OfficialSpeciesShares | undefined {
  if (speciesShares && Object.values(speciesShares).some((sharePct) => sharePct > 0)) {
    return speciesShares;
  }
  if (!mainSpecies) return undefined;
  const pinePct = mainSpecies === 'pine' ? 100 : 0;
  const sprucePct = mainSpecies === 'spruce' ? 100 : 0;
  return { pinePct, sprucePct, otherPct: 100 - pinePct - sprucePct };
}

/**
 * Splits a compartment's official log and pulpwood volumes on one hectare by its species shares.
 * The Forest Centre does not separate birch, so all other species count as birch. Returns
 * undefined when the data is too incomplete to value.
 */
export function getOfficialVolumes(compartment: Compartment): AssortmentVolumes[] | undefined {
  const { volumeM3Ha, logM3Ha, pulpM3Ha } = compartment;
  if (volumeM3Ha === 0 || (logM3Ha === 0 && pulpM3Ha === 0)) return [];
  const shares = getShares(compartment);
  if (!shares || logM3Ha === undefined || pulpM3Ha === undefined) return undefined;

  const totalPct = shares.pinePct + shares.sprucePct + shares.otherPct;
  return (
    [
      ['pine', shares.pinePct],
      ['spruce', shares.sprucePct],
      ['birch', shares.otherPct],
    ] as const
  ).map(([species, sharePct]) => ({
    species,
    logM3: (logM3Ha * sharePct) / totalPct,
    pulpM3: (pulpM3Ha * sharePct) / totalPct,
  }));
}
