import { buildTree } from '@/testing/builders';

import { BADGE_SIZE, findTreeAt, layOutPanorama } from './panoramaLayout';

const EXTENT = { topElevationDeg: 30, bottomElevationDeg: -30 };
const HEIGHT = 260;

const layOutTrees = (...trees) =>
  layOutPanorama(
    EXTENT,
    trees.map((tree, id) => buildTree({ id, ...tree })),
    HEIGHT,
  );

test('a mark lies on the image at its tree’s azimuth and elevation', () => {
  const { marks, imageWidth, imageHeight, imageTop } = layOutTrees({
    azimuthDeg: 90,
    elevationDeg: 6,
  });

  expect(marks[0].x / imageWidth).toBeCloseTo(0.25);
  expect((marks[0].y - imageTop) / imageHeight).toBeCloseTo(0.4);
});

test('marks are numbered clockwise, skipping uncounted trees', () => {
  const { marks } = layOutTrees(
    { azimuthDeg: 200 },
    { azimuthDeg: 100, tallyWeight: 0 },
    { azimuthDeg: 10, tallyWeight: 0.5 },
  );

  expect(marks.map((mark) => mark.number)).toEqual([1, undefined, 2]);
});

test('on a steep slope every mark stays in view', () => {
  const { marks } = layOutTrees({ elevationDeg: 20 }, { azimuthDeg: 190, elevationDeg: -20 });

  expect(marks.filter((mark) => mark.y < 0 || mark.y > HEIGHT)).toEqual([]);
});

test('the badges of adjacent trees do not cover each other', () => {
  const { marks } = layOutTrees({ azimuthDeg: 10 }, { azimuthDeg: 10.5 });

  expect(Math.abs(marks[0].badgeY - marks[1].badgeY)).toBeGreaterThanOrEqual(BADGE_SIZE);
});

test('a tap on a badge selects its tree even when another trunk is nearer', () => {
  const layout = layOutTrees({ azimuthDeg: 10 }, { azimuthDeg: 10.5 });

  expect(findTreeAt(layout, 10, layout.marks[1].badgeY).id).toBe(1);
});

test('a tap finds a tree across the panorama’s seam', () => {
  expect(findTreeAt(layOutTrees({ azimuthDeg: 0.5 }), 359.5, 0).id).toBe(0);
});

test('a tap far from every trunk finds no tree', () => {
  expect(findTreeAt(layOutTrees({ azimuthDeg: 10 }), 20, 130)).toBeUndefined();
});
