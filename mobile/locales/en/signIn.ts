export const signIn = {
  headline: 'Turn once.\nKnow your forest.',
  tagline: 'Volume, species and timber value from one turn with your phone.',
  signedIn: 'Signed in as {{email}}',
  email: {
    label: 'E-mail address',
    placeholder: 'name@example.fi',
    send: 'Send me a code',
    skip: 'Continue without account',
    later: 'Not now',
    note: 'An account is needed only for cloud sync. Videos are analysed in Hahlo’s service either way.',
    expiredNote: 'Recordings are sent and synced again once you have signed in.',
    deletedNote:
      'Signing in starts an empty account, and removes the deleted account’s measurements from this phone.',
  },
  code: {
    title: 'Check your e-mail',
    message: 'We sent a code to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Look in your junk mail too.',
    changeEmail: 'Change address',
  },
};
