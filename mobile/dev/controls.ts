import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position } from '@/types/api';

import type { ScenarioName } from './scenarios/scenarios';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type StallableService = 'billing' | 'camera' | 'files' | 'sensors' | 'sharing';

/** What the stand-ins simulate. The dev panel and the end-to-end tests set it. */
export type DevControlState = {
  isOnline: boolean;
  isDiskFull: boolean;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  isCameraAvailable: boolean;
  isLocationEnabled: boolean;
  hasCompass: boolean;
  position: Position;
  /** Null when there is no fix. */
  gpsAccuracyM: number | null;
  sampleRecording: 'pine' | 'spruce';
  /** The playback rate of the sample recording. */
  turnSpeed: number;
  /** Where the simulated user stops turning. Null for a full turn. */
  turnLimitDeg: number | null;
  /** Added to the sensor clock. Raising it during a recording lengthens that recording. */
  clockOffsetS: number;
  headingOffsetDeg: number;
  tiltOffsetDeg: number;
  rollOffsetDeg: number;
  isCameraInterrupted: boolean;
  /** `lapse` makes the purchased subscription an expired one. */
  billingOutcome: 'grant' | 'cancel' | 'fail' | 'lapse' | 'no_products';
  purchase: { productId: string; expiresAt: string } | null;
  /** Its calls wait until this changes, which keeps a loading state on the screen. */
  stalledService: StallableService | null;
  /** Replaces the app's data, and is then cleared. */
  requestedScenario: ScenarioName | null;
};

export type DevControls = StoreApi<DevControlState>;

/** Inside compartment 21 of the dev server's property 182-403-2-15. */
export const SIMULATED_POSITION: Position = { lat: 61.86412, lon: 25.19034 };

export function createDevControls(overrides: Partial<DevControlState> = {}): DevControls {
  return createStore<DevControlState>(() => ({
    isOnline: true,
    isDiskFull: false,
    cameraPermission: 'granted',
    locationPermission: 'granted',
    isCameraAvailable: true,
    isLocationEnabled: true,
    hasCompass: true,
    position: SIMULATED_POSITION,
    gpsAccuracyM: 4,
    sampleRecording: 'pine',
    turnSpeed: 1,
    turnLimitDeg: null,
    clockOffsetS: 0,
    headingOffsetDeg: 0,
    tiltOffsetDeg: 0,
    rollOffsetDeg: 0,
    isCameraInterrupted: false,
    billingOutcome: 'grant',
    purchase: null,
    stalledService: null,
    requestedScenario: null,
    ...overrides,
  }));
}
