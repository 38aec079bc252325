import fc from 'fast-check';

import { getDistanceM } from '@/domain/geodesy';
import { containsPosition, createLocalProjection, getDistanceToEdgeM } from '@/domain/geometry';
import { buildPoint } from '@/testing/builders';
import { buildRectangle } from '@/testing/properties';
import { buildPinePlots, buildPlot, TREELESS } from '@/testing/stands';

import { planSpots } from './spotPlan';
import { suggestSpots } from './suggestedSpots';

const { project, unproject } = createLocalProjection(buildPoint());
const buildBox = (widthM: number, heightM: number) =>
  buildRectangle({ west: -widthM / 2, east: widthM / 2, south: -heightM / 2, north: heightM / 2 });
const SQUARE = buildBox(200, 200);

describe('suggestSpots', () => {
  test('puts four spots at the centres of a square’s quadrants', () => {
    const cells = suggestSpots(SQUARE, [], 4)
      .map(project)
      .map(({ x, y }) => [Math.round(x / 25), Math.round(y / 25)]);
    expect(cells).toEqual(
      expect.arrayContaining([
        [-2, -2],
        [-2, 2],
        [2, -2],
        [2, 2],
      ]),
    );
  });

  test('fills the part that the measured points leave empty', () => {
    const measured = [
      { x: -50, y: -50 },
      { x: -50, y: 50 },
      { x: 50, y: -50 },
    ].map(unproject);
    const [spot] = suggestSpots(SQUARE, measured, 1);
    expect(getDistanceM(spot, unproject({ x: 50, y: 50 }))).toBeLessThan(10);
  });

  test('keeps 20 m from a hole', () => {
    const ring = {
      ...SQUARE,
      coordinates: [[...SQUARE.coordinates[0], ...buildBox(60, 60).coordinates[0]]],
    };
    const [spot] = suggestSpots(ring, [], 1);
    expect(getDistanceM(spot, buildPoint())).toBeGreaterThan(49.5);
  });

  test('covers each part of a multipolygon', () => {
    const eastPart = buildRectangle({ west: 900, east: 1100, south: -100, north: 100 });
    const spots = suggestSpots(
      { ...SQUARE, coordinates: [...SQUARE.coordinates, ...eastPart.coordinates] },
      [],
      4,
    );
    expect(spots.filter((spot) => containsPosition(eastPart, spot))).toHaveLength(2);
  });

  test('follows the middle of a strip that is too narrow for the clearance', () => {
    const offsets = suggestSpots(buildBox(300, 24), [], 5).map(
      (spot) => Math.abs(project(spot).y) < 6,
    );
    expect(offsets).toEqual([true, true, true, true, true]);
  });

  test('suggests fewer spots than asked when there is no room', () => {
    expect(suggestSpots(buildBox(30, 30), [], 8)).toHaveLength(1);
  });

  test('keeps every spot inside, 20 m from the edges and 20 m from other plots', () => {
    const sideM = fc.integer({ min: 80, max: 600 });
    fc.assert(
      fc.property(sideM, sideM, fc.integer({ min: 1, max: 12 }), (widthM, heightM, count) => {
        const geometry = buildBox(widthM, heightM);
        const spots = suggestSpots(geometry, [buildPoint()], count);
        expect(spots.length).toBeGreaterThan(0);
        spots.forEach((spot, index) => {
          const distancesM = [buildPoint(), ...spots.slice(0, index)].map((other) =>
            getDistanceM(spot, other),
          );
          expect(containsPosition(geometry, spot)).toBe(true);
          expect(Math.min(getDistanceToEdgeM(geometry, spot), ...distancesM)).toBeGreaterThan(19.8);
        });
      }),
      { seed: 1, numRuns: 12 },
    );
  });
});

describe('planSpots', () => {
  const buildPending = (count: number) =>
    Array.from({ length: count }, () => ({
      ...buildPlot({ status: 'queued' }),
      reason: 'pending' as const,
    }));

  test('counts the recordings that wait for analysis', () => {
    expect(
      planSpots({ plots: buildPinePlots(20), exclusions: buildPending(4) }, SQUARE).spots,
    ).toHaveLength(3);
  });

  test('does not count an unconfirmed treeless spot', () => {
    const exclusions = [{ ...buildPlot(TREELESS), reason: 'treeless' as const }];
    expect(planSpots({ plots: buildPinePlots(20, 20), exclusions }, SQUARE).spots).toHaveLength(6);
  });

  test('suggests nothing once the pending recordings are enough', () => {
    expect(planSpots({ plots: [], exclusions: buildPending(9) }, SQUARE)).toMatchObject({
      spots: [],
      emptyReason: 'pending',
    });
  });
});
