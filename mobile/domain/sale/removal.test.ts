import fc from 'fast-check';

import { ALL_SPECIES } from '@/domain/speciesAnswer';
import { buildTree } from '@/testing/builders';

import { listProductVolumes } from './products';
import { applyLogShares, getTaperVolumes, sumVolumeM3, thinFromBelow } from './removal';

const TREES = [
  buildTree({ species: 'pine', dbhCm: 30, taperLogM3Ha: 12, taperPulpM3Ha: 3 }),
  buildTree({ species: 'birch', dbhCm: 9, taperLogM3Ha: 0, taperPulpM3Ha: 6 }),
  buildTree({ species: 'spruce', dbhCm: 20, taperLogM3Ha: 6, taperPulpM3Ha: 3 }),
];

const anyVolume = fc.nat(1500).map((value) => value / 100);
const anyTrees = fc.array(
  fc
    .record({
      species: fc.constantFrom(...ALL_SPECIES),
      dbhCm: fc.integer({ min: 15, max: 25 }),
      taperLogM3Ha: anyVolume,
      taperPulpM3Ha: anyVolume,
    })
    .map(buildTree),
);
const anyPercent = fc.integer({ min: 0, max: 100 });

describe('thinFromBelow', () => {
  test('takes the thinnest tree whole and the next in part', () => {
    // 30% of 30 m³ is 9 m³: the birch's 6 m³ and a third of the spruce's 9 m³.
    expect(thinFromBelow(TREES, 30)).toEqual([
      { species: 'birch', logM3: 0, pulpM3: 6 },
      { species: 'spruce', logM3: 2, pulpM3: 1 },
    ]);
  });

  test('takes equally from trees of the same diameter', () => {
    const trees = [buildTree({ species: 'pine' }), buildTree({ species: 'spruce' })];
    expect(thinFromBelow(trees, 50).map(({ logM3 }) => logM3)).toEqual([3.25, 3.25]);
  });

  test('passes over a tree too small for pulpwood', () => {
    const sapling = buildTree({ dbhCm: 4, taperLogM3Ha: 0, taperPulpM3Ha: 0 });
    expect(sumVolumeM3(thinFromBelow([sapling, ...TREES], 30))).toBe(9);
  });

  test('removes exactly the requested share', () => {
    fc.assert(
      fc.property(anyTrees, anyPercent, (trees, removalPct) => {
        const expectedM3 = (sumVolumeM3(trees.map(getTaperVolumes)) * removalPct) / 100;
        expect(sumVolumeM3(thinFromBelow(trees, removalPct))).toBeCloseTo(expectedM3, 6);
      }),
      { seed: 1 },
    );
  });

  test('does not depend on the order of the trees', () => {
    fc.assert(
      fc.property(anyTrees, anyPercent, (trees, removalPct) => {
        const expected = listProductVolumes(thinFromBelow(trees, removalPct));
        expect(listProductVolumes(thinFromBelow([...trees].reverse(), removalPct))).toEqual(
          expected.map((product) => ({
            ...product,
            volumeM3: expect.closeTo(product.volumeM3, 6),
          })),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('applyLogShares', () => {
  test('changes only the listed species', () => {
    expect(applyLogShares(TREES.map(getTaperVolumes), [{ species: 'pine', sharePct: 40 }])).toEqual(
      [
        { species: 'pine', logM3: 6, pulpM3: 9 },
        { species: 'birch', logM3: 0, pulpM3: 6 },
        { species: 'spruce', logM3: 6, pulpM3: 3 },
      ],
    );
  });

  test('never changes the total volume', () => {
    fc.assert(
      fc.property(
        anyTrees,
        fc.constantFrom(...ALL_SPECIES),
        anyPercent,
        (trees, species, sharePct) => {
          const volumes = trees.map(getTaperVolumes);
          expect(sumVolumeM3(applyLogShares(volumes, [{ species, sharePct }]))).toBeCloseTo(
            sumVolumeM3(volumes),
            6,
          );
        },
      ),
      { seed: 1 },
    );
  });
});
