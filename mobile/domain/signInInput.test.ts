import { extractCodeDigits, parseEmail } from './signInInput';

test('an address loses its case and outer spaces', () => {
  expect(parseEmail('  Matti.Meikäläinen@Example.FI ')).toBe('matti.meikäläinen@example.fi');
});

test.each(['', 'owner', 'owner@example', 'owner@example,fi', 'own er@example.fi', 'a@b..fi'])(
  '"%s" is not an address',
  (text) => expect(parseEmail(text)).toBeUndefined(),
);

test.each(['012345', ' 012 345 ', '012-345', '0123456', 'Valid for 10 minutes: 012345.'])(
  '"%s" gives the code 012345',
  (text) => expect(extractCodeDigits(text)).toBe('012345'),
);
