import * as Location from 'expo-location';

import { nativeLocation } from './nativeLocation';

jest.useFakeTimers();
jest.mock('expo-location', () => ({
  Accuracy: {},
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  hasServicesEnabledAsync: jest.fn(async () => true),
}));

test('it removes a watch that starts after the caller has unsubscribed', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValueOnce({ remove });
  const unsubscribe = nativeLocation.subscribe(jest.fn());
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(remove).toHaveBeenCalled();
});

test('it reports that positioning is switched off', async () => {
  const onUnavailable = jest.fn();
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  nativeLocation.subscribe(jest.fn(), onUnavailable);
  await jest.runAllTimersAsync();
  expect(onUnavailable).toHaveBeenCalled();
});
