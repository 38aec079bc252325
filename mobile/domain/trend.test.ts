import fc from 'fast-check';

import { getTrendSamples, summarizeTrend } from './trend';

fc.configureGlobal({ seed: 1 });

const MS_PER_DAY = 86_400_000;
const createSamples = (valuesByDay) =>
  Object.entries(valuesByDay).map(([day, value]) => ({
    timeMs: Date.UTC(2020, 4) + day * MS_PER_DAY,
    value,
  }));

test('getTrendSamples returns the analysed measurements, oldest first', () => {
  const measurements = [
    { recordedAt: '2027-01-01T00:00:00Z' },
    { recordedAt: '2026-01-01T00:00:00Z', summary: { volumeM3Ha: 210 } },
    { recordedAt: '2025-01-01T00:00:00Z', summary: { volumeM3Ha: 200 } },
  ];
  expect(getTrendSamples(measurements, 'volumeM3Ha').map(({ value }) => value)).toEqual([200, 210]);
});

test('a confirmed treeless measurement is a sample of zero', () => {
  const treeless = { recordedAt: '2027-01-01T00:00:00Z', status: 'failed', errorCode: 'no_trees' };
  const measurements = [treeless, { ...treeless, isTreelessConfirmed: true }];
  expect(getTrendSamples(measurements, 'volumeM3Ha').map(({ value }) => value)).toEqual([0]);
});

describe('summarizeTrend', () => {
  test('needs two samples', () => {
    expect(summarizeTrend(createSamples({ 0: 200 }))).toBeUndefined();
  });

  test('gives no yearly growth for a span of less than a year', () => {
    expect(summarizeTrend(createSamples({ 0: 200, 360: 205 })).growthPerYear).toBeUndefined();
  });

  test('gives yearly growth on the anniversary, at an earlier time of day', () => {
    expect(summarizeTrend(createSamples({ 0: 200, 364.8: 205 })).growthPerYear).toBeCloseTo(5, 1);
  });

  test('recovers steady growth from unevenly spaced visits', () => {
    const days = fc.array(fc.integer({ min: 1, max: 3000 }));
    fc.assert(
      fc.property(days, fc.integer({ min: -20, max: 20 }), (visitDays, growthPerYear) => {
        const entries = [0, 400, ...visitDays].map((day) => [
          day,
          200 + (growthPerYear * day) / 365.25,
        ]);
        const trend = summarizeTrend(createSamples(Object.fromEntries(entries)));
        expect(trend.growthPerYear).toBeCloseTo(growthPerYear, 5);
      }),
    );
  });

  test.each([
    [206, true],
    [185, true],
    [250, false],
    [140, false],
  ])('a change from 200 to %d is within noise: %s', (value, expected) => {
    expect(summarizeTrend(createSamples({ 0: 200, 400: value })).isWithinNoise).toBe(expected);
  });
});
