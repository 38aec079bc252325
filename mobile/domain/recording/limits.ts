export const MIN_COVERAGE_DEG = 340;
export const MIN_TILT_DEG = 80;
export const MAX_TILT_DEG = 100;
/** The largest accepted share of samples with a tilt outside the range. */
export const MAX_BAD_TILT_SHARE = 0.2;
export const MAX_TURN_SPEED_DEG_PER_S = 35;
/** Applies to video time. */
export const MAX_DURATION_S = 90;
/** A less accurate fix gets a warning, but can still be saved. */
export const MAX_GPS_ACCURACY_M = 30;

export const VIDEO_BITS_PER_S = 8_000_000;
/** The system ends a recording while about this much space is still free. */
export const STORAGE_RESERVE_BYTES = 60_000_000;
export const REQUIRED_FREE_BYTES = (MAX_DURATION_S * VIDEO_BITS_PER_S) / 8 + STORAGE_RESERVE_BYTES;

export const DEFAULT_PHONE_HEIGHT_CM = 130;
export const MIN_PHONE_HEIGHT_CM = 70;
export const MAX_PHONE_HEIGHT_CM = 200;
