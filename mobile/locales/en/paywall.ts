export const paywall = {
  title: 'Hahlo Pro',
  tagline: 'Measure every stand you own, year after year.',
  limitReached: 'You have used your {{limit}} free measurements. Pro has no limit.',
  limitReserved:
    'The recordings in your queue will use your last free measurements. Pro has no limit.',
  benefits: {
    unlimited: 'Unlimited measurements',
    backup: 'Cloud backup',
    sync: 'Sync between devices',
    history: 'History kept in the cloud',
  },
  plans: {
    label: 'Subscription period',
    year: { name: 'Yearly', note: '{{price}} a month', subscribe: 'Subscribe yearly' },
    month: { name: 'Monthly', note: 'Cancel any time', subscribe: 'Subscribe monthly' },
  },
  restore: 'Restore purchase',
  terms:
    'Pro renews until you cancel it in your phone’s app store. Your measurements stay readable after it ends.',
  loading: 'Fetching the prices…',
  unreachable: {
    title: 'The prices could not be fetched',
    message: 'The app store did not answer.',
    offlineMessage: 'Subscribing needs a network connection.',
  },
  notOnSale: {
    title: 'Pro is not on sale yet',
    message:
      'Subscriptions open in a later version of Hahlo. Your results, maps, sale estimates and reports work without one.',
  },
  problems: {
    storeFailed: 'The app store could not complete the request. Try again.',
    nothingToRestore: 'No earlier purchase was found for this phone’s app store account.',
    expired: 'Your earlier subscription has ended. Subscribe again to continue.',
    rejected: 'The purchase could not be confirmed. If you were charged, choose Restore purchase.',
    unconfirmed: 'Your purchase is safe. Pro starts as soon as Hahlo can reach its service.',
  },
  active: {
    title: 'You have Pro',
    message: 'Thank you. Measure as many points as you like.',
    accountNeeded: 'Backup and sync start when you sign in with your e-mail address.',
    signIn: 'Sign in',
  },
};
