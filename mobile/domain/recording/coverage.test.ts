import fc from 'fast-check';

import { normalizeDeg } from '@/domain/angles';

import { addArc, EMPTY_COVERAGE, getCoverageDeg } from './coverage';

fc.configureGlobal({ seed: 1 });

test('coverage is the range of headings seen, whatever the direction and the turning back', () => {
  const stepsDeg = fc.array(
    fc.integer({ min: -240, max: 240 }).map((quarters) => quarters / 4),
    { minLength: 1, maxLength: 80, size: 'max' },
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), stepsDeg, (startDeg, steps) => {
      const headingsDeg = [startDeg];
      let coverage = EMPTY_COVERAGE;
      for (const stepDeg of steps) {
        const fromDeg = headingsDeg.at(-1);
        headingsDeg.push(fromDeg + stepDeg);
        coverage = addArc(coverage, normalizeDeg(fromDeg), normalizeDeg(fromDeg + stepDeg));
      }
      const sectorCount =
        Math.floor(Math.max(...headingsDeg)) - Math.floor(Math.min(...headingsDeg)) + 1;
      expect(getCoverageDeg(coverage)).toBe(Math.min(sectorCount, 360));
    }),
  );
});
