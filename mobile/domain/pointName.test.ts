import { createDefaultPointName } from './pointName';

test('the default name skips a number that is in use after a deletion', () => {
  expect(createDefaultPointName(['Point 2'], (number) => `Point ${number}`)).toBe('Point 3');
});
