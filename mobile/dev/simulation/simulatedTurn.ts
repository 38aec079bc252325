import type { DevControls } from '@/dev/controls';
import { getAngleDifferenceDeg } from '@/domain/angles';
import type { OrientationSample } from '@/domain/orientation';
import type { MotionService } from '@/services/motion/types';
import type { MotionSample } from '@/types/api';

const TICK_INTERVAL_MS = 33;
const RESTING_POSE: MotionSample = { timeS: 0, headingDeg: 0, tiltDeg: 90, rollDeg: 0 };

/** A user who turns as a sample recording's motion track does, and stands still otherwise. */
export type SimulatedTurn = {
  motion: MotionService;
  /** Moves to the start of `samples`. */
  loadTrack(samples: readonly MotionSample[]): void;
  setTurning(isTurning: boolean): void;
  isTurning(): boolean;
};

/**
 * The sensor clock is the track's own video time, and a late tick delivers every sample that has
 * become due. The recorded track therefore matches the video at any speed and under any CPU load.
 */
export function createSimulatedTurn(controls: DevControls): SimulatedTurn {
  const listeners = new Set<(sample: OrientationSample) => void>();
  let pendingSamples: MotionSample[] = [];
  let pose = RESTING_POSE;
  let playheadS = 0;
  let turnedDeg = 0;
  let isTurning = false;
  let lastTickMs = 0;
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function emitPose(): void {
    const { clockOffsetS, headingOffsetDeg, tiltOffsetDeg, rollOffsetDeg } = controls.getState();
    const timestampS = pose.timeS + clockOffsetS;
    const headingDeg = (pose.headingDeg + headingOffsetDeg) % 360;
    const tiltDeg = pose.tiltDeg + tiltOffsetDeg;
    const rollDeg = pose.rollDeg + rollOffsetDeg;
    listeners.forEach((listener) => listener({ timestampS, headingDeg, tiltDeg, rollDeg }));
  }

  function canAdvance(): boolean {
    return isTurning && Math.abs(turnedDeg) < (controls.getState().turnLimitDeg ?? Infinity);
  }

  function handleTick(): void {
    const nowMs = performance.now();
    const elapsedS = ((nowMs - lastTickMs) / 1000) * controls.getState().turnSpeed;
    lastTickMs = nowMs;
    if (!canAdvance()) {
      playheadS = pose.timeS;
      emitPose();
      return;
    }

    playheadS += elapsedS;
    while (canAdvance() && pendingSamples[0] && pendingSamples[0].timeS <= playheadS) {
      turnedDeg += getAngleDifferenceDeg(pose.headingDeg, pendingSamples[0].headingDeg);
      pose = pendingSamples[0];
      pendingSamples.shift();
      emitPose();
    }
  }

  return {
    motion: {
      isAvailable: async () => controls.getState().hasCompass,
      subscribe(listener) {
        if (listeners.size === 0 && controls.getState().hasCompass) {
          lastTickMs = performance.now();
          tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
        }
        listeners.add(listener);
        return () => {
          listeners.delete(listener);
          if (listeners.size === 0) clearInterval(tickTimer);
        };
      },
    },
    loadTrack(samples) {
      pendingSamples = [...samples];
      pose = { ...(samples[0] ?? RESTING_POSE), timeS: 0 };
      playheadS = 0;
      turnedDeg = 0;
    },
    setTurning(nextIsTurning) {
      isTurning = nextIsTurning;
    },
    isTurning: () => isTurning,
  };
}
