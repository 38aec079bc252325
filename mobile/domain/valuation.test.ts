import { buildSpeciesShare } from '@/testing/builders';

import { arePricesStale, calculateValue, calculateValuePerHa, roundEuros } from './valuation';

const PRICES = [
  { species: 'pine', assortment: 'log', eurPerM3: 80 },
  { species: 'pine', assortment: 'pulp', eurPerM3: 25 },
  { species: 'birch', assortment: 'pulp', eurPerM3: 20 },
];

test('the value sums each assortment at its own price', () => {
  expect(calculateValue([{ species: 'pine', logM3: 10, pulpM3: 4 }], PRICES)).toBe(900);
});

test('other broadleaves sell as birch pulpwood', () => {
  expect(calculateValue([{ species: 'other_broadleaf', logM3: 0, pulpM3: 5 }], PRICES)).toBe(100);
});

test('a volume without a price makes the value unknown instead of too low', () => {
  expect(calculateValue([{ species: 'birch', logM3: 1, pulpM3: 5 }], PRICES)).toBeNull();
});

test('an assortment without volume needs no price', () => {
  expect(calculateValue([{ species: 'birch', logM3: 0, pulpM3: 5 }], PRICES)).toBe(100);
});

test('the value per hectare uses the unrounded volumes', () => {
  const share = buildSpeciesShare({ logM3Ha: 10, pulpM3Ha: 0, unroundedLogM3Ha: 10.4 });

  expect(calculateValuePerHa([share], PRICES)).toBeCloseTo(832);
});

test('a final value is rounded to 10 €', () => {
  expect([12_514, 12_515].map((value) => roundEuros(value))).toEqual([12_510, 12_520]);
});

test.each([
  ['2026-12-10', false],
  ['2026-12-09', true],
])('on 9 January, prices from %s are stale: %s', (date, expected) => {
  expect(arePricesStale({ date }, new Date(2027, 0, 9, 23))).toBe(expected);
});
