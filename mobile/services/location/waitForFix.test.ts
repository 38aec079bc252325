import { createFakeHardware, TEST_POSITION } from '@/testing/fakeHardware';

import { waitForFix } from './waitForFix';

jest.useFakeTimers();

const createFix = (accuracyM) => ({ position: TEST_POSITION, accuracyM });

test('it waits past a weak fix for an accurate one', async () => {
  const { location } = createFakeHardware();
  location.setFix(createFix(800));
  const fix = waitForFix(location);
  await jest.advanceTimersByTimeAsync(2000);
  location.setFix(createFix(8));
  expect(await fix).toEqual(createFix(8));
});

test('it returns the weak fix at the timeout', async () => {
  const { location } = createFakeHardware();
  location.setFix(createFix(45));
  const fix = waitForFix(location);
  await jest.runAllTimersAsync();
  expect(await fix).toEqual(createFix(45));
});

test('it returns no fix without the permission', async () => {
  const { location } = createFakeHardware();
  location.permission.status = 'denied';
  expect(await waitForFix(location)).toBeUndefined();
});
