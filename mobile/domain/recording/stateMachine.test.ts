import fc from 'fast-check';

import { runRecording } from '@/testing/recordingEvents';

import { getCoverageDeg } from './coverage';

fc.configureGlobal({ seed: 1 });

const getLongestGapS = ({ samples }) =>
  Math.max(...samples.slice(1).map(({ timeS }, index) => timeS - samples[index].timeS));

test('turning before the straps are held records nothing', () => {
  expect(runRecording({ turnDeg: 90, isCapturing: false })).toMatchObject({
    phase: 'ready',
    samples: [],
    videoTimeS: 0,
  });
});

test.each([360, -360])('a turn of %d° ends the recording', (turnDeg) => {
  expect(runRecording('hold', { turnDeg })).toMatchObject({
    phase: 'ended',
    endReason: 'fullTurn',
  });
});

test('turning during a pause adds no coverage', () => {
  const state = runRecording('hold', { turnDeg: 99 }, 'release', { turnDeg: 60 }, 'hold', {
    turnDeg: 49,
  });
  expect(getCoverageDeg(state.coverage)).toBe(150);
});

test('a drift of 5° during a pause leaves no gap', () => {
  const state = runRecording('hold', { turnDeg: 200 }, 'release', { turnDeg: 5 }, 'hold', {
    turnDeg: 155,
  });
  expect(state.endReason).toBe('fullTurn');
});

test('turning before a paused camera has resumed adds no coverage', () => {
  const state = runRecording('hold', { turnDeg: 99 }, 'release', 'hold', {
    turnDeg: 10,
    isCapturing: false,
  });
  expect(getCoverageDeg(state.coverage)).toBe(100);
});

test.each([
  { isCapturing: true, expectedGapS: 3.125 },
  { isCapturing: false, expectedGapS: 0.125 },
])(
  'a 3 s pause with isCapturing $isCapturing leaves a gap of $expectedGapS s',
  ({ isCapturing, expectedGapS }) => {
    const state = runRecording(
      'hold',
      { turnDeg: 40 },
      'release',
      { durationS: 3, isCapturing },
      'hold',
      { turnDeg: 40 },
    );
    expect(getLongestGapS(state)).toBe(expectedGapS);
  },
);

test('the recording ends at 90 s of video, also while a running camera is paused', () => {
  const state = runRecording('hold', { durationS: 10 }, 'release', { durationS: 100 });
  expect(state).toMatchObject({ endReason: 'timeLimit', videoTimeS: 90 });
});

test('time with the camera paused does not count towards the limit', () => {
  const state = runRecording('hold', { durationS: 10 }, 'release', {
    durationS: 100,
    isCapturing: false,
  });
  expect(state).toMatchObject({ phase: 'paused', videoTimeS: 10 });
});

test('an interruption before the first hold changes nothing', () => {
  expect(runRecording('interrupted').phase).toBe('ready');
});

test('track times rise strictly and stay within the video, for any sequence of events', () => {
  const movements = fc.record({
    turnDeg: fc.integer({ min: -90, max: 90 }),
    durationS: fc.integer({ min: 1, max: 4 }),
    isCapturing: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.constantFrom('hold', 'release'), movements)), (steps) => {
      const { samples, videoTimeS } = runRecording('hold', ...steps);
      const timesS = samples.map(({ timeS }) => timeS);
      expect(timesS.every((timeS, index) => timeS > (timesS[index - 1] ?? 0))).toBe(true);
      expect(Math.max(0, ...timesS)).toBeLessThanOrEqual(videoTimeS);
    }),
  );
});
