import type { LatLng, Region } from 'react-native-maps';

import { createLocalProjection } from '@/domain/geometry';
import type { Camera } from '@/domain/mapCamera';
import type { Position } from '@/types/api';

export function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

/** The map fits the whole region into its view, so a flat region lets the width set the zoom. */
export function convertToRegion({ center, widthM }: Camera): Region {
  const corner = createLocalProjection(center).unproject({ x: widthM, y: widthM / 100 });
  return {
    ...convertToLatLng(center),
    latitudeDelta: corner.lat - center.lat,
    longitudeDelta: corner.lon - center.lon,
  };
}

export function convertToCamera(region: Region): Camera {
  const center = convertToPosition(region);
  const { x } = createLocalProjection(center).project({
    ...center,
    lon: center.lon + region.longitudeDelta,
  });
  return { center, widthM: x };
}
