import {
  getCompartmentStandId,
  getGroupStandId,
  getMeasurementStandId,
  parseStandId,
} from './standId';

test('a compartment stand ID has the format of the API', () => {
  expect(getCompartmentStandId({ propertyId: '182-403-2-15', id: '31000021' })).toBe(
    'compartment:182-403-2-15:31000021',
  );
});

test.each([
  [
    getCompartmentStandId({ propertyId: '1-2-3-4', id: 'stand:7' }),
    { kind: 'compartment', propertyId: '1-2-3-4', compartmentId: 'stand:7' },
  ],
  [getMeasurementStandId('abc'), { kind: 'measurement', measurementId: 'abc' }],
  [getGroupStandId('abc'), { kind: 'group' }],
])('parses %s', (standId, expected) => {
  expect(parseStandId(standId)).toEqual(expected);
});
