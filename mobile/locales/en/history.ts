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
    signInRequired: 'Your sign-in has expired. Recordings wait on this phone until you sign in.',
    signIn: 'Sign in',
    accountDeleted:
      'Recordings can no longer be analysed. Export what you need, and then delete the data from this phone to start again.',
    openAccount: 'Go to Account',
  },
  unreadable: {
    title_one: '{{count}} saved item is damaged',
    title_other: '{{count}} saved items are damaged',
    message:
      'A measurement, point, stand setting or offer that cannot be opened is left out of the figures. Everything else is intact.',
    remove_one: 'Remove the damaged item',
    remove_other: 'Remove the damaged items',
  },
  restore: {
    action: 'Restore from backup',
    started: 'Fetching your backup…',
    offline: 'Your backup is fetched when you have a connection.',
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
    offers_one: '{{count}} offer is deleted too.',
    offers_other: '{{count}} offers are deleted too.',
  },
};
