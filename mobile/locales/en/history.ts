export const history = {
  stands: 'Stands',
  filter: 'Filter by point',
  allPoints: 'All points',
  openPoint: 'Point details and trend',
  today: 'Today',
  details: {
    volume: '{{volume}}\u00A0m³/ha',
    volumeAndValue: '{{volume}}\u00A0m³/ha · {{value}}\u00A0€/ha',
    uploaded: '{{sent}} of {{total}} MB',
    treeless: 'Treeless spot · 0\u00A0m³/ha',
  },
  queue: {
    title_one: '{{count}} recording to send',
    title_other: '{{count}} recordings to send',
    online: 'Keep the app open until sending ends.',
    offline: 'You are offline. Sending starts when you have a connection and Hahlo is open.',
    signInRequired: 'Your sign-in has expired. The analysis continues once you sign in again.',
    signIn: 'Sign in',
  },
  empty: {
    title: 'No measurements yet — start from Measure.',
    pointTitle: 'No measurements at this point',
    message:
      'Each turn that you record is kept here, so you can follow your forest over the years.',
    action: 'Go to Measure',
  },
  delete: {
    title: 'Delete this measurement?',
    message: '{{point}}, {{date}}. Its result and video are deleted for good.',
  },
};
