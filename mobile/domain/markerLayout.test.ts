import { buildCompartment, buildPosition } from '@/testing/properties';

import { getDistanceM } from './geodesy';
import { containsPosition } from './geometry';
import { layOutMarkers } from './markerLayout';

const CENTER = buildPosition(0, 0);
const compartment = buildCompartment();

/** By default, one point of the view is one metre. */
function layOutView(input, widthM = 400) {
  return layOutMarkers(
    { pins: [], compartments: [], ...input },
    { center: CENTER, widthM },
    { width: 400, height: 600 },
  );
}

test('a pin far outside the view is left out', () => {
  expect(layOutView({ pins: [{ position: buildPosition(900, 0) }] }).pins).toEqual([]);
});

test('of two pins that cover each other, the earlier one shows', () => {
  const pins = [{ position: CENTER }, { position: buildPosition(5, 0) }];
  expect(layOutView({ pins }).pins).toEqual([pins[0]]);
});

test('a label moves away from the position dot and stays in its compartment', () => {
  const [{ position }] = layOutView({ compartments: [compartment], userPosition: CENTER }).labels;
  expect(getDistanceM(position, CENTER)).toBeGreaterThan(26);
  expect(containsPosition(compartment.geometry, position)).toBe(true);
});

test('a compartment that is smaller than its label has none', () => {
  expect(layOutView({ compartments: [compartment] }, 20_000).labels).toEqual([]);
});

test('a compartment that is covered by a pin keeps its label', () => {
  const { labels } = layOutView(
    { compartments: [compartment], pins: [{ position: CENTER }] },
    2000,
  );
  expect(labels).toEqual([{ compartment, position: CENTER }]);
});
