import fc from 'fast-check';

import { buildPosition } from '@/testing/properties';

import { createLocalProjection, getBounds } from './geometry';
import { fitCamera } from './mapCamera';

const SIZE = { width: 390, height: 600 };
const INSETS = { top: 120, bottom: 40 };

test('fitted bounds lie inside the view and clear of its insets', () => {
  const sideM = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(sideM, sideM, (widthM, heightM) => {
      const corners = [buildPosition(0, 0), buildPosition(widthM, heightM)];
      const camera = fitCamera(getBounds(corners), SIZE, INSETS);
      const scale = SIZE.width / camera.widthM;
      for (const { x, y } of corners.map(createLocalProjection(camera.center).project)) {
        const screenY = Math.round(SIZE.height / 2 - y * scale);
        expect(Math.abs(x * scale)).toBeLessThan(SIZE.width / 2);
        expect(screenY).toBeGreaterThanOrEqual(INSETS.top);
        expect(screenY).toBeLessThanOrEqual(SIZE.height - INSETS.bottom);
      }
    }),
    { seed: 1 },
  );
});

test('wide bounds fill the view up to its margins', () => {
  const bounds = getBounds([buildPosition(0, 0), buildPosition(700, 10)]);
  expect(fitCamera(bounds, SIZE, INSETS).widthM).toBeCloseTo(780, 0);
});

test('a single position gets a view of 150 m', () => {
  expect(fitCamera(getBounds([buildPosition(0, 0)]), SIZE, INSETS).widthM).toBeCloseTo(150);
});
