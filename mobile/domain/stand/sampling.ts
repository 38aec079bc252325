import { mean, stdev, studentt } from 'jstat';

export const MIN_INTERVAL_PLOT_COUNT = 3;
export const TARGET_MARGIN_PCT = 10;
/** A few similar plots can give a narrow interval by chance, so a sale needs at least this many. */
const RECOMMENDED_PLOT_COUNT = 8;

/** A 95% confidence interval of a mean. It covers sampling error only. */
export type Interval = {
  /** Never negative. */
  lower: number;
  upper: number;
  /** Half the interval's width, as a percentage of the mean. */
  marginPct: number;
};

/** How many more plots to measure: to reach ±10%, or to reach the recommended plot count. */
export type PlotAdvice = { goal: 'margin' | 'recommended' | 'reached'; additionalCount: number };

/** Returns t(0.975, n − 1) / √n, the margin of a mean in units of the standard deviation. */
function getMarginFactor(plotCount: number): number {
  return studentt.inv(0.975, plotCount - 1) / Math.sqrt(plotCount);
}

/** Returns Student's t interval, or undefined for fewer than three values or a mean of zero. */
export function calculateInterval(plotValues: readonly number[]): Interval | undefined {
  if (plotValues.length < MIN_INTERVAL_PLOT_COUNT) return undefined;
  const sampleMean = mean(plotValues);
  if (sampleMean === 0) return undefined;
  const margin = getMarginFactor(plotValues.length) * stdev(plotValues, true);
  return {
    lower: Math.max(sampleMean - margin, 0),
    upper: sampleMean + margin,
    marginPct: (100 * margin) / sampleMean,
  };
}

/** Assumes that further plots vary as much as the `plotCount` plots behind `interval`. */
export function getPlotAdvice(plotCount: number, interval: Interval | undefined): PlotAdvice {
  if (interval && interval.marginPct > TARGET_MARGIN_PCT) {
    const variationPct = interval.marginPct / getMarginFactor(plotCount);
    // The t quantile always exceeds 1.959, so no smaller count can be enough.
    let requiredCount = Math.max(
      plotCount,
      Math.floor(((1.959 * variationPct) / TARGET_MARGIN_PCT) ** 2),
    );
    while (variationPct * getMarginFactor(requiredCount) > TARGET_MARGIN_PCT) requiredCount++;
    return { goal: 'margin', additionalCount: requiredCount - plotCount };
  }
  return plotCount < RECOMMENDED_PLOT_COUNT
    ? { goal: 'recommended', additionalCount: RECOMMENDED_PLOT_COUNT - plotCount }
    : { goal: 'reached', additionalCount: 0 };
}
