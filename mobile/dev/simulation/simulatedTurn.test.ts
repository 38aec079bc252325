import { createRecordingSession } from '@/app/recording/recordingSession';
import { createDevControls } from '@/dev/controls';
import { createFakeHardware } from '@/testing/fakeHardware';

import { createSimulatedRecorder } from './simulatedRecorder';
import { createSimulatedTurn } from './simulatedTurn';

jest.useFakeTimers();

const TRACK = Array.from({ length: 300 }, (_, index) => ({
  timeS: (13 + 40 * index) / 1000,
  headingDeg: index,
  tiltDeg: 90,
  rollDeg: 0,
}));

test.each([1, 16, 100])(
  "at speed %d, the recorded track equals the sample's despite a pause",
  (turnSpeed) => {
    const controls = createDevControls({ turnSpeed });
    const turn = createSimulatedTurn(controls);
    const session = createRecordingSession({
      ...createFakeHardware(),
      haptics: { play: jest.fn() },
    });
    turn.loadTrack(TRACK);
    session.attachRecorder(createSimulatedRecorder(controls, turn, 'video.mp4'));
    const unsubscribe = turn.motion.subscribe(session.addSample);

    for (const [type, durationMs] of [
      ['release', 500],
      ['hold', 70],
      ['release', 3000],
      ['hold', 15_000],
    ]) {
      session.dispatch({ type });
      jest.advanceTimersByTime(durationMs);
    }
    unsubscribe();

    expect(session.store.getState().samples).toEqual(TRACK);
  },
);
