import type { TallyPlot } from '@/domain/stand/plots';
import { calculateInterval, type Interval } from '@/domain/stand/sampling';
import { calculateStandMean } from '@/domain/stand/standMean';
import { calculateValue, calculateValuePerHa, type AssortmentVolumes } from '@/domain/valuation';
import type {
  DevelopmentClass,
  FellingMethod,
  LogShare,
  MarketPrice,
  PriceSet,
  Stand,
} from '@/types/api';

import { getDefaultFellingMethod } from './fellingMethod';
import { LOG_SPECIES, priceProducts, type LogSpecies, type ProductValue } from './products';
import {
  applyLogShares,
  calculateLogSharePct,
  scaleVolumes,
  sumVolumeM3,
  thinFromBelow,
} from './removal';

const DEFAULT_THINNING_REMOVAL_PCT = 30;

export type SaleInput = {
  /** Must not be empty. */
  plots: readonly TallyPlot[];
  /** Without an area, the estimate is for one hectare. */
  areaHa: number | undefined;
  settings: Partial<Pick<Stand, 'fellingMethod' | 'removalPct' | 'logShares'>> | undefined;
  developmentClass: DevelopmentClass | undefined;
  priceSet: PriceSet | undefined;
};

/** Unrounded figures for the whole area. A value is null when a price that it needs is missing. */
export type SaleEstimate = {
  fellingMethod: FellingMethod;
  removalPct: number;
  /** The user's log shares, for the species that are felled. */
  logShares: LogShare[];
  /** The log share that the taper curves give, for each felled species that yields logs. */
  taperLogShares: { species: LogSpecies; sharePct: number }[];
  volumes: AssortmentVolumes[];
  volumeM3: number;
  logSharePct: number | undefined;
  products: ProductValue<MarketPrice>[];
  valueEur: number | null;
  valueInterval: Interval | undefined;
  volumeInterval: Interval | undefined;
  /** What Result's fixed log shares and all-sales prices give for the same plots and area. */
  resultValueEur: number | null;
};

/** Returns the user's felling method and removal share, or else their defaults. */
export function resolveFelling({
  plots,
  settings = {},
  developmentClass,
}: Pick<SaleInput, 'plots' | 'settings' | 'developmentClass'>): Pick<
  SaleEstimate,
  'fellingMethod' | 'removalPct'
> {
  const fellingMethod =
    settings.fellingMethod ??
    getDefaultFellingMethod(developmentClass, calculateStandMean(plots)?.meanDiameterCm);
  const removalPct =
    fellingMethod === 'final_felling' ? 100 : (settings.removalPct ?? DEFAULT_THINNING_REMOVAL_PCT);
  return { fellingMethod, removalPct };
}

/** Fells each plot separately, so that the plots' values are a sample with its own interval. */
export function estimateSale(input: SaleInput): SaleEstimate {
  const { plots, areaHa = 1, settings = {}, priceSet } = input;
  const { fellingMethod, removalPct } = resolveFelling(input);
  const prices = priceSet?.fellingPrices[fellingMethod];

  const removals = plots.map(({ trees }) => scaleVolumes(thinFromBelow(trees, removalPct), areaHa));
  const taperLogShares = LOG_SPECIES.flatMap((species) => {
    const speciesVolumes = removals.flat().filter((volume) => volume.species === species);
    const sharePct = calculateLogSharePct(speciesVolumes);
    return sharePct === undefined ? [] : { species, sharePct };
  });
  const logShares = (settings.logShares ?? []).filter((logShare) =>
    taperLogShares.some(({ species }) => species === logShare.species),
  );

  const plotVolumes = removals.map((removal) => applyLogShares(removal, logShares));
  const plotValues = plotVolumes.map((volumes) => calculateValue(volumes, prices));
  const volumes = scaleVolumes(plotVolumes.flat(), 1 / plots.length);
  const resultValueSum = calculateValuePerHa(
    plots.flatMap(({ measurement }) => measurement.summary?.species ?? []),
    priceSet?.prices,
  );

  return {
    fellingMethod,
    removalPct,
    logShares,
    taperLogShares,
    volumes,
    volumeM3: sumVolumeM3(volumes),
    logSharePct: calculateLogSharePct(volumes),
    products: priceProducts(volumes, prices),
    valueEur: calculateValue(volumes, prices),
    valueInterval: plotValues.every((value) => value !== null)
      ? calculateInterval(plotValues)
      : undefined,
    volumeInterval: calculateInterval(plotVolumes.map(sumVolumeM3)),
    resultValueEur: resultValueSum === null ? null : (resultValueSum / plots.length) * areaHa,
  };
}
