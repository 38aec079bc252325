import { createVersion } from './recordVersion';

test('an edit is later than its previous version when the clock is behind', () => {
  const previous = { updatedAt: '2027-01-09T10:00:00.000900Z' };

  expect(createVersion(new Date('2027-01-01'), previous).updatedAt).toBe(
    '2027-01-09T10:00:00.001Z',
  );
});
