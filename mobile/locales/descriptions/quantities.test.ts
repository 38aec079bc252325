import { formatMargin, formatVolumeNumber } from './quantities';

test.each([
  [9.6, '±10%'],
  [10.2, '±11%'],
  [11.2, '±11%'],
])('a margin of %d%% shows as %s', (marginPct, expected) => {
  expect(formatMargin({ lower: 0, upper: 1, marginPct })).toBe(expected);
});

test('a small volume does not show as zero', () => {
  expect([0, 0.2, 0.6].map(formatVolumeNumber)).toEqual(['0', '<1', '1']);
});
