export const measure = {
  title: 'Ready to measure',
  titleAtLimit: 'Free measurements used',
  subtitle: 'One turn takes about 20 seconds.',
  subtitleAtLimit: 'Your results stay. Pro lets you measure more.',
  subtitleOffline: 'No network. Recording works without it.',
  start: 'Start',
  gps: { accuracy: 'GPS ±{{accuracy}} m', searching: 'Finding GPS…', off: 'No GPS' },
  quota: {
    label: 'Free measurements left',
    remaining: '{{remaining}} of {{limit}} left',
    pending_one: '{{count}} is reserved for a recording that awaits its result.',
    pending_other: '{{count}} are reserved for recordings that await their results.',
    upgrade: 'Go Pro',
    unlimited: 'Unlimited measurements',
    pro: 'Pro',
  },
  picker: { title: 'Where are you measuring?', newPoint: 'New point here' },
  placement: { title: 'Place the point on the map', message: 'Works without GPS.' },
  location: {
    undetermined: {
      title: 'Use my location',
      message: 'It marks the spot, so that you can find it again.',
    },
    denied: {
      title: 'Allow location in settings',
      message: 'Hahlo has no permission to use your location.',
    },
    unavailable: {
      title: 'Location is switched off',
      message: 'Switch it on in the phone’s settings.',
    },
    searching: {
      title: 'Finding your position…',
      message: 'This can take a moment under the trees.',
    },
  },
  weakGps: {
    title: 'Weak GPS signal',
    message: 'You can measure, but the point may be off. Waiting a moment often helps.',
  },
  steps: {
    title: 'How it works',
    upright: 'Phone upright at chest height',
    straps: 'Hold both straps',
    turn: 'Turn a slow full circle',
  },
};
