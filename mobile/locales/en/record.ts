export const record = {
  title: 'Record',
  retake: 'Retake',
  coverage: 'Coverage',
  ofFullTurn: 'of 360°',
  tilt: 'Tilt {{tiltDeg}}°, target {{min}}–{{max}}°',
  locating: 'Finding your position…',
  openingCamera: 'Opening the camera…',
  storageNeeded:
    'A recording needs {{megabytes}} MB of free space. Free some and try again. Your earlier measurements are safe.',
  tooFar: {
    title: 'The point is {{distance}} away',
    message:
      'Go within {{radius}} m of it to measure it again. A measurement from elsewhere would distort its trend.',
    confirm: 'Show the way',
  },
  setup: {
    title: 'Before you start',
    serverTitle: 'The video is analysed on Hahlo’s server',
    serverMessage:
      'It is sent there with its location when you are online, with or without an account.',
    heightQuestion: 'How high is your phone?',
  },
  phoneHeight: {
    title: 'Phone height',
    label: 'Camera height above the ground',
    instruction:
      'Hold the phone upright at chest height. That is about three quarters of your own height, but it pays to check once.',
    hint: 'An error of 5 cm changes diameters by 4%.',
  },
  unsupported: {
    title: 'This phone is not supported',
    message:
      'Measuring with the camera needs a compass and motion sensors, which this phone does not have. You can still use the map and read results.',
  },
  permission: {
    title: 'Hahlo needs the camera',
    message:
      'The trees are measured from the camera’s picture. Allow the camera to continue. No sound is recorded.',
  },
  cameraFailed: {
    title: 'The camera did not start',
    message: 'Close other apps that use the camera and try again.',
  },
  help: {
    title: 'How to record',
    message:
      'Stand at a typical spot, at least a metre from any trunk. Hold the phone upright at chest height, a forearm’s length in front of you, with a thumb on each strap, and turn on the spot in either direction. Take about 20 seconds. Recording ends by itself at a full circle.',
  },
  straps: {
    left: 'Left strap',
    right: 'Right strap',
    hold: 'Hold',
    hint: 'Hold both straps to record, or use the hands-free button below.',
  },
  handsFree: { start: 'Record hands-free', pause: 'Pause', resume: 'Continue' },
  cues: {
    starting: { title: 'One moment', message: 'Starting the camera and compass.' },
    ready: { title: 'Hold both straps', message: 'Then turn slowly on the spot.' },
    aimHigher: { title: 'Aim higher', message: 'Keep the dot inside the gauge.' },
    aimLower: { title: 'Aim lower', message: 'Keep the dot inside the gauge.' },
    straighten: { title: 'Straighten the phone', message: 'It is leaning to one side.' },
    slowDown: { title: 'Slow down', message: 'A fast turn blurs the trunks.' },
    fillGap: { title: 'You missed a part', message: 'Turn back over the gap in the ring.' },
    keepTurning: { title: 'Keep turning', message: 'Good speed. Let go to pause.' },
    keepTurningHandsFree: { title: 'Keep turning', message: 'Recording ends at a full circle.' },
    completeTurn: {
      title: 'Complete the full turn',
      message: 'Paused. Hold both straps to go on.',
    },
    canSave: { title: 'Almost a full turn', message: 'Finish the circle, or save it as it is.' },
    finishing: { title: 'You can stop', message: 'Preparing the video…' },
  },
  discard: {
    title: 'Discard this recording?',
    message: 'It has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep',
  },
  problems: {
    badTilt: {
      title: 'Hold the phone upright at chest height',
      message: 'It was tilted for too much of the turn. Record again and keep the gauge green.',
    },
    incompleteTurn: {
      title: 'Complete the full turn',
      message: 'Too much of the circle is missing. Record again until the ring is full.',
    },
    timeLimit: {
      title: 'Time ran out',
      message:
        'A recording can last {{maxDurationS}} seconds. Record again and turn without stopping.',
    },
    interrupted: {
      title: 'The recording was interrupted',
      message: 'Keep Hahlo open for the whole turn. Your earlier measurements are safe.',
    },
    storageFull: {
      title: 'The phone’s storage filled up',
      message: 'Free some space and record again. Your earlier measurements are safe.',
    },
  },
  review: {
    title: 'Review',
    coverageExplanation:
      'How much of the circle you filmed. A measurement needs at least {{min}}°.',
    duration: 'Duration',
    durationExplanation:
      'The length of the video. About 20 seconds is good, and {{max}} is the limit.',
    gps: 'GPS accuracy',
    gpsExplanation:
      'How far the point may be from where you stood. It does not affect the tree figures.',
    noGpsExplanation: 'This measurement uses the point’s place on the map instead of GPS.',
    weakGpsTitle: 'Weak GPS signal',
    weakGpsMessage: 'The point may be {{accuracy}} m off. You can still save the measurement.',
    playbackFailed: 'It may be damaged. To be sure of a result, record the turn again.',
    pointName: 'Name of the new point',
    defaultPointName: 'Point {{number}}',
  },
  video: {
    title: 'Video',
    label: 'Video of the turn',
    failedTitle: 'The video could not be played',
    missingTitle: 'This video is not stored',
    missingMessage:
      'A video leaves the phone once it has been analysed. Videos recorded with Pro are kept in the cloud.',
  },
};
