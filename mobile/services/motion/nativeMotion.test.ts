import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { nativeMotion } from './nativeMotion';

jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

function receiveSamples(...measurements) {
  const samples = [];
  nativeMotion.subscribe((sample) => samples.push(sample));
  measurements.forEach(DeviceMotion.addListener.mock.lastCall[0]);
  return samples;
}

test("it reports the heading from magnetic north in the platform's reference frame", () => {
  // The camera points east.
  const alpha = Platform.OS === 'ios' ? Math.PI : -Math.PI / 2;
  const [sample] = receiveSamples({ rotation: { alpha, beta: 1.5, gamma: 0, timestamp: 12.5 } });
  expect(sample).toMatchObject({ headingDeg: expect.closeTo(90), timestampS: 12.5 });
});

test('it skips a measurement that has no rotation yet', () => {
  expect(receiveSamples({ interval: 20 })).toEqual([]);
});
