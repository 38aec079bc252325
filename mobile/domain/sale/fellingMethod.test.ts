import { getDefaultFellingMethod } from './fellingMethod';

test.each([
  ['young_thinning', 30, 'first_thinning'],
  ['advanced_thinning', 30, 'thinning'],
  ['uneven_aged', 30, 'thinning'],
  ['mature', 20, 'final_felling'],
  ['advanced_seedlings', 12, 'first_thinning'],
  [undefined, 16, 'first_thinning'],
  [undefined, 16.1, 'thinning'],
  [undefined, 25.9, 'thinning'],
  [undefined, 26, 'final_felling'],
] as const)(
  'class %s with a mean diameter of %d cm defaults to %s',
  (developmentClass, meanDiameterCm, expected) => {
    expect(getDefaultFellingMethod(developmentClass, meanDiameterCm)).toBe(expected);
  },
);
