import { createFakeHardware } from '@/testing/fakeHardware';

import { createRecordingSession } from './recordingSession';

/** Records a turn of 18 s on the sensor clock, with a camera whose file lasts `durationS`. */
function recordFullTurn(durationS) {
  const { camera, motion } = createFakeHardware();
  const session = createRecordingSession({ camera, haptics: { play: jest.fn() } });
  const recording = new Promise((resolve) => session.onFinish(resolve));
  camera.recorder.video.durationS = durationS;
  session.attachRecorder(camera.recorder);
  motion.subscribe(session.addSample);
  session.dispatch({ type: 'hold' });
  motion.emitTurn(360);
  return recording;
}

test('the track is shifted to the first frame of a camera that started 0.75 s late', async () => {
  const { samples } = (await recordFullTurn(17.25)).state;
  expect(samples[0]).toMatchObject({ timeS: 0.05, headingDeg: 16.5 });
  expect(samples.at(-1).timeS).toBe(17.25);
});

test('a video that is much shorter than the turn is rejected', async () => {
  expect((await recordFullTurn(9)).problem).toBe('interrupted');
});
