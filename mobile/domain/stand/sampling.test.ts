import fc from 'fast-check';

import { calculateInterval, getPlotAdvice } from './sampling';

const getAdvice = (values: number[]) => getPlotAdvice(values.length, calculateInterval(values));
const FORTY_VALUES = Array.from({ length: 40 }, (_, index) => 150 + 5 * index);

// The expected limits and counts come from SciPy's stats.t.interval and stats.t.ppf.
describe('calculateInterval', () => {
  test.each([
    [[200, 240, 280], 140.6345, 339.3655, 41.4023],
    [[212, 260, 187, 301, 244, 229], 197.2703, 280.3964, 17.4025],
    [FORTY_VALUES, 228.8061, 266.1939, 7.5531],
  ])('matches the reference for sample %#', (values, lower, upper, marginPct) => {
    expect(calculateInterval(values)).toEqual({
      lower: expect.closeTo(lower, 3),
      upper: expect.closeTo(upper, 3),
      marginPct: expect.closeTo(marginPct, 3),
    });
  });

  test('needs three values', () => {
    expect(calculateInterval([200, 240])).toBeUndefined();
  });

  test('is undefined when every plot is treeless', () => {
    expect(calculateInterval([0, 0, 0])).toBeUndefined();
  });

  test('has no negative lower limit', () => {
    expect(calculateInterval([260, 240, 0, 250])).toMatchObject({
      lower: 0,
      upper: expect.closeTo(386.8268, 3),
    });
  });

  test('has a relative margin that does not depend on the area', () => {
    const values = fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 3 });
    fc.assert(
      fc.property(values, fc.integer({ min: 2, max: 50 }), (perHectare, areaHa) => {
        const totals = perHectare.map((value) => value * areaHa);
        expect(calculateInterval(totals)?.marginPct).toBeCloseTo(
          calculateInterval(perHectare)!.marginPct,
          6,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('getPlotAdvice', () => {
  test.each([
    [[200, 240, 280], 11],
    [[212, 260, 187, 301, 244, 229], 8],
    [[260, 240, 0, 250], 170],
    [[0, 0, 300], 1152],
  ])('%j needs %i more plots for ±10%%', (values, additionalCount) => {
    expect(getAdvice(values)).toEqual({ goal: 'margin', additionalCount });
  });

  test('recommends eight plots before there is an interval', () => {
    expect(getAdvice([250])).toEqual({ goal: 'recommended', additionalCount: 7 });
  });

  test('recommends eight plots when three happen to agree', () => {
    expect(getAdvice([250, 255, 245])).toEqual({ goal: 'recommended', additionalCount: 5 });
  });

  test('asks for no more plots when many give ±10%', () => {
    expect(getAdvice(FORTY_VALUES)).toEqual({ goal: 'reached', additionalCount: 0 });
  });
});
