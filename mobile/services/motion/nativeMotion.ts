import { DeviceMotion, type DeviceMotionMeasurement, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import { createSampleFilter, getCameraOrientation } from '@/domain/orientation';

import type { MotionService } from './types';

/** Android delivers on display frames, so this gives 30 Hz there and 50 Hz on iOS. */
const UPDATE_INTERVAL_MS = 20;
/** Magnetic north is the X axis in Core Motion and the Y axis in Android's rotation vector. */
const Y_AXIS_BEARING_DEG = Platform.OS === 'ios' ? 270 : 0;

export const nativeMotion: MotionService = {
  async isAvailable() {
    if (!(await DeviceMotion.isAvailableAsync())) return false;
    // Android's rotation vector implies a magnetometer. Core Motion also runs without one.
    return Platform.OS !== 'ios' || MagnetometerUncalibrated.isAvailableAsync();
  },

  subscribe(listener) {
    const isUsableSample = createSampleFilter();
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    // Android omits each field until its sensor has reported.
    const subscription = DeviceMotion.addListener(
      ({ rotation }: Partial<DeviceMotionMeasurement>) => {
        if (!rotation) return;
        const orientation = getCameraOrientation(rotation, Y_AXIS_BEARING_DEG);
        const sample = { ...orientation, timestampS: rotation.timestamp };
        if (isUsableSample(sample)) listener(sample);
      },
    );
    return () => subscription.remove();
  },
};
