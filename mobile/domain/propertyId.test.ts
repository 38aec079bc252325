import fc from 'fast-check';

import { parsePropertyId } from './propertyId';

test.each([
  '91-403-2-15',
  '091-403-0002-0015',
  '09140300020015',
  '91 403 2 15',
  ' 91 - 403 - 2 - 15\n',
  '91–403—2−15',
  '91\u2011403\u00a02\u00ad15',
  '\u200b09140300020015',
])('%j is the property 91-403-2-15', (text) => {
  expect(parsePropertyId(text)).toEqual({ id: '91-403-2-15' });
});

test.each([
  '',
  '12-ab',
  '2:15',
  '91-403-2',
  '91-403-2-15-1',
  '9140300020015',
  '1234-403-2-15',
  'M601',
])('%j is invalid', (text) => {
  expect(parsePropertyId(text)).toEqual({ errorCode: 'invalid_property_id' });
});

test.each(['91-403-2-15-M601', '91 403 2 15 m 601', '09140300020015M0601'])(
  '%j is an unseparated parcel',
  (text) => {
    expect(parsePropertyId(text)).toEqual({ errorCode: 'unseparated_parcel' });
  },
);

test('every zero-padded spelling gives the short form', () => {
  const groups = fc.tuple(fc.nat(999), fc.nat(999), fc.nat(9999), fc.nat(9999));
  fc.assert(
    fc.property(groups, fc.constantFrom('', '-', ' ', ' – '), (numbers, separator) => {
      const padded = numbers.map((number, index) =>
        String(number).padStart(index < 2 ? 3 : 4, '0'),
      );
      expect(parsePropertyId(padded.join(separator)).id).toBe(numbers.join('-'));
    }),
    { seed: 1 },
  );
});
