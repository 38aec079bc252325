import { groupBy, sumBy } from '@/domain/aggregation';
import type { AssortmentVolumes } from '@/domain/valuation';
import type { LogShare, Tree } from '@/types/api';

/** Less than this is left of a removal only through floating-point error. */
const VOLUME_TOLERANCE_M3 = 1e-9;

export function sumVolumeM3(volumes: readonly AssortmentVolumes[]): number {
  return sumBy(volumes, ({ logM3, pulpM3 }) => logM3 + pulpM3);
}

/** Returns undefined when `volumes` sum to zero. */
export function calculateLogSharePct(volumes: readonly AssortmentVolumes[]): number | undefined {
  const volumeM3 = sumVolumeM3(volumes);
  return volumeM3 > 0 ? (100 * sumBy(volumes, ({ logM3 }) => logM3)) / volumeM3 : undefined;
}

export function scaleVolumes(
  volumes: readonly AssortmentVolumes[],
  factor: number,
): AssortmentVolumes[] {
  return volumes.map(({ species, logM3, pulpM3 }) => ({
    species,
    logM3: logM3 * factor,
    pulpM3: pulpM3 * factor,
  }));
}

/** Returns the volumes on one hectare that a tally tree stands for. */
export function getTaperVolumes(tree: Tree): AssortmentVolumes {
  return { species: tree.species, logM3: tree.taperLogM3Ha, pulpM3: tree.taperPulpM3Ha };
}

/**
 * Takes `sharePct` of a plot's log and pulpwood volume, by diameter in the order of `sortedTrees`.
 * A tally tree stands for many trunks, so the last diameter goes in part.
 */
function takeVolumeShare(sortedTrees: readonly Tree[], sharePct: number): AssortmentVolumes[] {
  let remainingM3 = (sumVolumeM3(sortedTrees.map(getTaperVolumes)) * sharePct) / 100;
  const takenVolumes: AssortmentVolumes[] = [];
  for (const equalTrees of groupBy(sortedTrees, (tree) => tree.dbhCm).values()) {
    if (remainingM3 < VOLUME_TOLERANCE_M3) break;
    const volumes = equalTrees.map(getTaperVolumes);
    const volumeM3 = sumVolumeM3(volumes);
    takenVolumes.push(...scaleVolumes(volumes, Math.min(remainingM3 / volumeM3, 1)));
    remainingM3 -= volumeM3;
  }
  return takenVolumes;
}

/** Returns the removal on one hectare when `removalPct` of a plot is felled, thinnest trees first. */
export function thinFromBelow(trees: readonly Tree[], removalPct: number): AssortmentVolumes[] {
  const thinnestFirst = [...trees].sort((a, b) => a.dbhCm - b.dbhCm);
  return takeVolumeShare(thinnestFirst, removalPct);
}

/** Returns the volumes on one hectare that `thinFromBelow` leaves standing. */
export function getResidualVolumes(
  trees: readonly Tree[],
  removalPct: number,
): AssortmentVolumes[] {
  const thickestFirst = [...trees].sort((a, b) => b.dbhCm - a.dbhCm);
  return takeVolumeShare(thickestFirst, 100 - removalPct);
}

/** Splits each listed species' volume by its log share. The total volume does not change. */
export function applyLogShares(
  volumes: readonly AssortmentVolumes[],
  logShares: readonly LogShare[],
): AssortmentVolumes[] {
  return volumes.map((volume) => {
    const logShare = logShares.find(({ species }) => species === volume.species);
    if (!logShare || volume.species === 'other_broadleaf') return volume;
    const volumeM3 = volume.logM3 + volume.pulpM3;
    const logM3 = volumeM3 * (logShare.sharePct / 100);
    return { species: volume.species, logM3, pulpM3: volumeM3 - logM3 };
  });
}
