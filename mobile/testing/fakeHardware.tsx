import { useEffect } from 'react';
import { View } from 'react-native';

export const TEST_POSITION = { lat: 61.86412, lon: 25.19034 };
export const TEST_VIDEO_URI = 'file:///cache/Camera/recording.mp4';

const SAMPLE_INTERVAL_S = 0.1;

function createFakePermission() {
  const permission = {
    status: 'granted',
    getStatus: async () => permission.status,
    request: jest.fn(async () => {
      if (permission.status === 'undetermined') permission.status = 'granted';
      return permission.status;
    }),
    openSettings: jest.fn(async () => undefined),
  };
  return permission;
}

/** A recorder that pauses at once. `fail()` ends it as a camera error does. */
function createFakeRecorder() {
  const video = { uri: TEST_VIDEO_URI };
  let isCapturing = false;
  let pending;
  return {
    video,
    record: jest.fn(() => {
      isCapturing = true;
      return new Promise((resolve, reject) => (pending = { resolve, reject }));
    }),
    pause: jest.fn(() => (isCapturing = false)),
    resume: jest.fn(() => (isCapturing = true)),
    stop: jest.fn(() => {
      isCapturing = false;
      pending?.resolve(video);
    }),
    fail: () => pending.reject(new Error('Video recording failed')),
    isCapturing: () => isCapturing,
  };
}

function createFakeCamera() {
  const recorder = createFakeRecorder();
  return {
    recorder,
    permission: createFakePermission(),
    Preview: jest.fn(function Preview({ onReady }) {
      useEffect(() => void onReady?.(recorder), [onReady]);
      return null;
    }),
    getFreeBytes: jest.fn(() => Infinity),
    discardVideo: jest.fn(),
  };
}

function createFakeMotion() {
  const listeners = new Set();
  let sample = { timestampS: 1000, headingDeg: 0.5, tiltDeg: 90, rollDeg: 0 };

  function emitSample(changes = {}) {
    sample = { ...sample, timestampS: sample.timestampS + SAMPLE_INTERVAL_S, ...changes };
    listeners.forEach((listener) => listener(sample));
  }

  return {
    isAvailable: jest.fn(async () => true),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitSample,
    /** Emits the current pose, and then a clockwise turn by `angleDeg`. */
    emitTurn(angleDeg, { speedDegPerS = 20, ...pose } = {}) {
      const stepDeg = speedDegPerS * SAMPLE_INTERVAL_S;
      emitSample(pose);
      for (let turnedDeg = 0; turnedDeg < angleDeg; turnedDeg += stepDeg) {
        const headingDeg = (sample.headingDeg + Math.min(stepDeg, angleDeg - turnedDeg)) % 360;
        emitSample({ headingDeg });
      }
    },
  };
}

function createFakeLocation() {
  const listeners = new Set();
  let fix = { position: TEST_POSITION, accuracyM: 4 };
  return {
    permission: createFakePermission(),
    subscribe(onFix) {
      listeners.add(onFix);
      if (fix) onFix(fix);
      return () => void listeners.delete(onFix);
    },
    /** Pass undefined for a receiver that is still searching. */
    setFix(nextFix) {
      fix = nextFix;
      if (fix) listeners.forEach((listener) => listener(fix));
    },
  };
}

export function createFakeHardware() {
  return {
    camera: createFakeCamera(),
    motion: createFakeMotion(),
    location: createFakeLocation(),
    keepAwake: { acquireLock: jest.fn(() => jest.fn()) },
    videoPlayback: {
      Player: jest.fn(({ accessibilityLabel }) => <View aria-label={accessibilityLabel} />),
    },
  };
}
