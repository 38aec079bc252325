import { runRecording } from '@/testing/recordingEvents';

import { getCue } from './cue';

test.each([
  ['ready', 'before the first hold', []],
  ['aimHigher', 'below 80° of tilt', [{ durationS: 1, tiltDeg: 75 }]],
  ['aimLower', 'above 100° of tilt', ['hold', { turnDeg: 20, tiltDeg: 105 }]],
  ['straighten', 'when the phone leans sideways', [{ durationS: 1, rollDeg: -15 }]],
  ['keepTurning', 'at 30°/s across north', ['hold', { turnDeg: 66, durationS: 2.25 }]],
  ['slowDown', 'at 40°/s', ['hold', { turnDeg: 80, durationS: 2 }]],
  ['slowDown', 'at 40°/s anticlockwise', ['hold', { turnDeg: -80, durationS: 2 }]],
  ['completeTurn', 'in a pause at 200°', ['hold', { turnDeg: 200 }, 'release']],
  ['canSave', 'in a pause at 345°', ['hold', { turnDeg: 345 }, 'release']],
  [
    'fillGap',
    'after a turn during a pause',
    [
      'hold',
      { turnDeg: 90 },
      'release',
      { turnDeg: 60, isCapturing: false },
      'hold',
      { turnDeg: 10 },
    ],
  ],
  ['finishing', 'after a full turn', ['hold', { turnDeg: 360 }]],
])('the cue is %s %s', (expectedCue, _, steps) => {
  expect(getCue(runRecording(...steps))).toBe(expectedCue);
});
