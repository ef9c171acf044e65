export const signIn = {
  brand: 'Quarteryard',
  title: 'Your jobs, on any phone',
  message: 'Sign in to get your saved jobs or try Pro.',
  optional: {
    title: 'Takeoffs need no account',
    description: 'Yards, trucks, rebar and forms are free either way.',
  },
  privacy: {
    title: 'Your data stays yours',
    description: 'We store your email and saved jobs. Delete them in Settings at any time.',
  },
  signInWithGoogle: 'Sign in with Google',
  continueWithGoogle: 'Continue with Google',
  working: 'Signing in…',
  skip: 'Not now',
  sessionExpired: 'You were signed out. Sign in with the same account to send your changes.',
  cancelled: 'Cancelled. Nothing has changed.',
  failure: {
    offline: 'No connection. Try again when you have signal.',
    timeout: 'That took too long. Check your signal and try again.',
    storeUnavailable: 'The store isn’t available right now. You were not charged.',
    trialUsed: 'This Google account has already had its free trial.',
    signInUnavailable: 'Google sign-in isn’t available on this phone right now.',
    unavailable: 'That didn’t go through. Try again in a minute.',
  },
} as const;
