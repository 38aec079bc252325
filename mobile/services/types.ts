import type { Locale } from '@/types/api';

import type { BillingService } from './billing/types';
import type { CameraService } from './camera/types';
import type { DocumentService } from './documents/types';
import type { FileStorage } from './files/types';
import type { KeepAwakeService } from './keep-awake/types';
import type { LocationService } from './location/types';
import type { MapService } from './map/types';
import type { MotionService } from './motion/types';
import type { OpenSocket } from './socket';
import type { KeyValueStorage, SecureStorage } from './storage/types';
import type { Uploader } from './upload/types';
import type { VideoPlaybackService } from './video-playback/types';

export type Unsubscribe = () => void;

/** A changing value. A new listener receives the current value, possibly asynchronously. */
export type Observable<Value> = { subscribe(listener: (value: Value) => void): Unsubscribe };

export type HapticFeedback = 'press' | 'release' | 'success' | 'warning';

/** Everything outside the app's own code. The entry point passes one value to `<App>`. */
export type Services = {
  /** Without a trailing slash. */
  apiUrl: string;
  /** The language to use until the user chooses one. */
  deviceLocale: Locale;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileStorage;
  /** Deletes unsaved recordings, shared reports and cached copies of images. */
  deleteTemporaryFiles: () => Promise<void>;
  /** Whether the phone has a connection. */
  network: Observable<boolean>;
  /** Whether the app is in the foreground. */
  foreground: Observable<boolean>;
  clock: { now(): Date };
  /** Returns a random UUID. */
  createId: () => string;
  fetch: (request: Request, options?: { signal: AbortSignal }) => Promise<Response>;
  openSocket: OpenSocket;
  uploader: Uploader;
  billing: BillingService;
  documents: DocumentService;
  camera: CameraService;
  motion: MotionService;
  location: LocationService;
  map: MapService;
  keepAwake: KeepAwakeService;
  videoPlayback: VideoPlaybackService;
  haptics: { play(feedback: HapticFeedback): void };
};
