/** Measurement files lie outside the profile's directory, so that signing in moves none. */
export const MEASUREMENTS_DIRECTORY = 'measurements';
export const PROFILES_KEY_PREFIX = 'profiles/';

export type ImageKind = 'panorama' | 'thumbnail';

export const getTokenKey = (profileId: string): string => `token.${profileId}`;

export const getProfileKeyPrefix = (profileId: string): string =>
  `${PROFILES_KEY_PREFIX}${profileId}/`;

export const getProfileDirectory = (profileId: string): string => `profiles/${profileId}`;

export const getMeasurementDirectory = (measurementId: string): string =>
  `${MEASUREMENTS_DIRECTORY}/${measurementId}`;

/** Keeps the container of `sourceUri`: iOS records QuickTime, and Android MP4. */
export const getVideoPath = (measurementId: string, sourceUri: string): string =>
  `${getMeasurementDirectory(measurementId)}/video.${sourceUri.endsWith('.mov') ? 'mov' : 'mp4'}`;

export const getMotionPath = (measurementId: string): string =>
  `${getMeasurementDirectory(measurementId)}/motion.json`;

export const getAnalysisPath = (measurementId: string, revision: number): string =>
  `${getMeasurementDirectory(measurementId)}/analysis-${revision}.json`;

export const getImagePath = (measurementId: string, kind: ImageKind): string =>
  `${getMeasurementDirectory(measurementId)}/${kind}.jpg`;
