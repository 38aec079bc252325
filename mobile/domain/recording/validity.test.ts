import { runRecording } from '@/testing/recordingEvents';

import { findRecordingProblem, isGpsWeak, isTiltValid, isTrackUpright } from './validity';

describe('findRecordingProblem', () => {
  test.each([
    [340, 'finishedByUser', undefined],
    [339, 'finishedByUser', 'incompleteTurn'],
    [340, 'interrupted', undefined],
    [339, 'interrupted', 'interrupted'],
  ])('for %d° of coverage and the end reason %s returns %s', (coverageDeg, endReason, expected) => {
    const state = runRecording('hold', { turnDeg: coverageDeg - 1 }, endReason);
    expect(findRecordingProblem(state)).toBe(expected);
  });

  test('rejects a recording that reached the time limit', () => {
    expect(findRecordingProblem(runRecording('hold', { turnDeg: 300, durationS: 91 }))).toBe(
      'timeLimit',
    );
  });

  test('rejects a full turn that was tilted for a quarter of its length', () => {
    const state = runRecording('hold', { turnDeg: 90, tiltDeg: 70 }, { turnDeg: 270 });
    expect(findRecordingProblem(state)).toBe('badTilt');
  });

  test('ignores the tilt during a pause', () => {
    const state = runRecording(
      'hold',
      { turnDeg: 180 },
      'release',
      { durationS: 30, tiltDeg: 20 },
      'hold',
      { turnDeg: 180 },
    );
    expect(findRecordingProblem(state)).toBeUndefined();
  });
});

test('the valid tilt range is 80–100°, inclusive', () => {
  expect([79.9, 80, 100, 100.1].map(isTiltValid)).toEqual([false, true, true, false]);
});

test.each([
  [20, true],
  [21, false],
])('a track with %d tilted samples in 100 is upright: %s', (tiltedCount, expected) => {
  const samples = Array.from({ length: 100 }, (_, index) => ({
    tiltDeg: index < tiltedCount ? 60 : 90,
  }));
  expect(isTrackUpright(samples)).toBe(expected);
});

test('GPS is weak when its accuracy is worse than 30 m', () => {
  expect([null, 30, 30.1].map(isGpsWeak)).toEqual([false, false, true]);
});
