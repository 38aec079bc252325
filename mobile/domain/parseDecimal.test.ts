import fc from 'fast-check';

import { getFormatter } from './format';
import { parseDecimal } from './parseDecimal';

const HEIGHT_RULE = { min: 2, max: 50, unit: 'm' };
const PRICE_RULE = { min: 0, max: 100_000, unit: '€/m³' };

test.each(['21.5', '21,5', ' 21,5 ', '21, 5', '21,5m', '21,5 M', '+21.50', '21,500'])(
  'reads %p as a height of 21.5',
  (text) => {
    expect(parseDecimal(text, HEIGHT_RULE)).toEqual({ value: 21.5 });
  },
);

test.each(['1 250,5', '1\u00A0250.5 €', '1250,5 e/m3', '1250,5 EUR'])(
  'reads %p as a price of 1250.5',
  (text) => {
    expect(parseDecimal(text, PRICE_RULE)).toEqual({ value: 1250.5 });
  },
);

test.each([
  ['  ', 'empty'],
  ['tall', 'not_a_number'],
  [',', 'not_a_number'],
  ['2 1', 'not_a_number'],
  ['20-22', 'not_a_number'],
  ['2,1,5', 'not_a_number'],
  ['21 cm', 'wrong_unit'],
  ['1,9', 'too_small'],
  ['−21', 'too_small'],
  ['215', 'too_large'],
])('rejects the height %p as %s', (text, error) => {
  expect(parseDecimal(text, HEIGHT_RULE)).toEqual({ error });
});

test.each(['25.19° E', '25,19°', '25.19 E'])('reads %p as a longitude of 25.19', (text) => {
  expect(parseDecimal(text, { min: -180, max: 180, unit: '°E' })).toEqual({ value: 25.19 });
});

test('rejects a separator as ambiguous when both readings are in range', () => {
  expect(parseDecimal('1,250', PRICE_RULE)).toEqual({ error: 'ambiguous' });
});

test('rejects a fraction for an integer rule', () => {
  expect(parseDecimal('21,5', { ...HEIGHT_RULE, isInteger: true })).toEqual({
    error: 'not_integer',
  });
});

test('reads back any number that the app has formatted', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.constantFrom('fi', 'en'), (cents, locale) => {
      const text = getFormatter(locale).formatDecimal(cents / 100, 2);
      expect(parseDecimal(text, PRICE_RULE)).toEqual({ value: cents / 100 });
    }),
    { seed: 1 },
  );
});
