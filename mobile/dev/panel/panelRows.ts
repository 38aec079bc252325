import { SIMULATED_POSITION, type DevControlState } from '../controls';

/** One field of the controls, and its values by label. */
export type PanelRow = {
  [Field in keyof DevControlState]: {
    label: string;
    field: Field;
    options: Record<string, DevControlState[Field]>;
  };
}[keyof DevControlState];

const PERMISSIONS = { Granted: 'granted', 'Not asked': 'undetermined', Denied: 'denied' } as const;

export const COMMON_ROWS: PanelRow[] = [
  {
    label: 'Replace all data with a scenario',
    field: 'requestedScenario',
    options: {
      'First launch': 'firstLaunch',
      Empty: 'empty',
      History: 'history',
      'Upload queue': 'queue',
      '2,000 measurements': 'largeHistory',
    },
  },
  { label: 'Network', field: 'isOnline', options: { Online: true, Offline: false } },
  {
    label: 'Billing (the app notices a lapse when it next goes online)',
    field: 'billingOutcome',
    options: {
      Grant: 'grant',
      Cancel: 'cancel',
      Fail: 'fail',
      Lapse: 'lapse',
      'No products': 'no_products',
    },
  },
];

export const HARDWARE_ROWS: PanelRow[] = [
  { label: 'Camera permission', field: 'cameraPermission', options: PERMISSIONS },
  { label: 'Location permission', field: 'locationPermission', options: PERMISSIONS },
  {
    label: 'Position',
    field: 'position',
    options: {
      'Compartment 21': SIMULATED_POSITION,
      '30 m north': { lat: 61.86439, lon: 25.19034 },
      '150 m west': { lat: 61.86412, lon: 25.18748 },
      'No official data': { lat: 61.87, lon: 25.16 },
    },
  },
  {
    label: 'GPS accuracy',
    field: 'gpsAccuracyM',
    options: { '4 m': 4, '45 m': 45, 'No fix': null },
  },
  { label: 'Location', field: 'isLocationEnabled', options: { On: true, Off: false } },
  { label: 'Compass', field: 'hasCompass', options: { Present: true, Missing: false } },
  { label: 'Stand', field: 'sampleRecording', options: { Pine: 'pine', Spruce: 'spruce' } },
  { label: 'Turn speed', field: 'turnSpeed', options: { '1×': 1, '2×': 2, '4×': 4 } },
  {
    label: 'Turn',
    field: 'turnLimitDeg',
    options: { Full: null, 'Stop at 345°': 345, 'Stop at 200°': 200 },
  },
  {
    label: 'Tilt from upright',
    field: 'tiltOffsetDeg',
    options: { '−25°': -25, '−5°': -5, '0°': 0, '+25°': 25, '+45°': 45 },
  },
  { label: 'Heading', field: 'headingOffsetDeg', options: { '0°': 0, '+70°': 70 } },
  { label: 'Roll', field: 'rollOffsetDeg', options: { '0°': 0, '+15°': 15 } },
  { label: 'Camera', field: 'isCameraInterrupted', options: { Working: false, Interrupted: true } },
  { label: 'Camera start', field: 'isCameraAvailable', options: { Succeeds: true, Fails: false } },
  { label: 'Sensor clock', field: 'clockOffsetS', options: { Normal: 0, '+90 s': 90 } },
  { label: 'Disk', field: 'isDiskFull', options: { Free: false, Full: true } },
  {
    label: 'Stalled service',
    field: 'stalledService',
    options: {
      None: null,
      Billing: 'billing',
      Camera: 'camera',
      Files: 'files',
      Sensors: 'sensors',
      Sharing: 'sharing',
    },
  },
];
