import type { OrientationSample } from '@/domain/orientation';

export type MotionService = {
  /** Whether the device has a compass and the other sensors that orientation needs. */
  isAvailable(): Promise<boolean>;
  /** Delivers at least 30 samples a second until the returned function is called. */
  subscribe(listener: (sample: OrientationSample) => void): () => void;
};
