import fc from 'fast-check';

import { getTimeOffsets, getValueAxis, selectLabels } from './scales';

fc.configureGlobal({ seed: 1 });

test('the value axis contains every value in at most four whole steps', () => {
  const valueLists = fc.array(
    fc.nat(2000).map((halves) => halves / 2),
    { minLength: 2 },
  );
  fc.assert(
    fc.property(valueLists, (values) => {
      const { min, step, sectionCount } = getValueAxis(values);
      expect(min).toBeLessThanOrEqual(Math.min(...values));
      expect(min + step * sectionCount).toBeGreaterThanOrEqual(Math.max(...values));
      expect(Number.isInteger(step)).toBe(true);
      expect(sectionCount).toBeLessThanOrEqual(4);
    }),
  );
});

test('samples are spaced in proportion to time', () => {
  const samples = [100, 110, 140].map((timeMs) => ({ timeMs, value: 0 }));
  expect(getTimeOffsets(samples, 200)).toEqual([0, 50, 200]);
});

test('a label that would overlap a later one is dropped', () => {
  const labels = [
    { text: '2020', offset: 0 },
    { text: '2026', offset: 190 },
    { text: '2027', offset: 200 },
  ];
  expect(selectLabels(labels, 50).map(({ text }) => text)).toEqual(['2020', '2027']);
});
