import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { getAngleDifferenceDeg } from '@/domain/angles';

type PanoramaCenter = {
  centerAzimuthDeg: SharedValue<number>;
  /** Turns the view the shorter way round. */
  turnToAzimuth: (azimuthDeg: number) => void;
};

export function usePanoramaCenter(initialAzimuthDeg: number): PanoramaCenter {
  const centerAzimuthDeg = useSharedValue(initialAzimuthDeg);

  function turnToAzimuth(azimuthDeg: number): void {
    const currentDeg = centerAzimuthDeg.get();
    centerAzimuthDeg.set(withTiming(currentDeg + getAngleDifferenceDeg(currentDeg, azimuthDeg)));
  }

  return { centerAzimuthDeg, turnToAzimuth };
}
