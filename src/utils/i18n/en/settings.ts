export const settings = {
  title: 'Settings',
  plan: {
    label: 'Your plan',
    free: 'Free',
    trial: 'Pro trial',
    pro: 'Pro',
    freeDetail: 'Every takeoff is free, one draft at a time.',
    trialDetail_one: '{{count}} day left. Ends {{date}}.',
    trialDetail_other: '{{count}} days left. Ends {{date}}.',
    proDetail: 'Paid through {{date}}.',
    expiredDetail: 'Pro ended {{date}}. You can still open, copy and delete your saved jobs.',
    trialUsedDetail: 'This Google account has had its free trial.',
    tryPro: 'Try Pro free for 14 days',
    subscribe: 'Subscribe to Pro',
  },
  account: {
    title: 'Account',
    signIn: 'Sign in',
    signInHint: 'Get your saved jobs on this phone',
    sessionExpiredHint: 'You were signed out. Sign in to get back to your saved jobs.',
    signedIn: 'Signed in with Google',
    unsent_one: '{{count}} change not sent yet',
    unsent_other: '{{count}} changes not sent yet',
    restore: 'Restore purchases',
    restored: 'Your subscription is restored.',
    deleted: 'Your account is deleted.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    unsent_one:
      '{{count}} change is not sent yet. It stays on this phone, and is sent when you sign in again as {{email}}.',
    unsent_other:
      '{{count}} changes are not sent yet. They stay on this phone, and are sent when you sign in again as {{email}}.',
    cancel: 'Stay signed in',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message: 'This deletes {{email}} from Quarteryard now. It can’t be undone.',
    deletedTitle: 'What is deleted',
    deleted:
      'Your account, all your saved jobs and everything on this phone, the draft too. Your other phones are cleared the next time they connect.',
    keptTitle: 'What we keep',
    kept: 'A one-way code made from your Google ID, with whether you used the free trial and this month’s usage count. No name, email or job.',
    subscription: 'A subscription is billed by your app store. Cancel it there.',
    offline: 'Deleting an account needs a connection. Try again when you have signal.',
    confirm: 'Delete everything',
    working: 'Deleting…',
    cancel: 'Keep my account',
  },
  units: 'Units',
  imperial: {
    name: 'Imperial',
    hint: 'Feet, inches and cubic yards. Switching never changes a size you entered.',
  },
  metric: {
    name: 'Metric',
    hint: 'Meters, millimeters and cubic meters. Switching never changes a size you entered.',
  },
  trucks: 'Trucks',
  shortLoad: 'Short-load size',
  shortLoadHint:
    'Most plants charge extra for a small load. Results flags a last truck under this size. Enter 0 for no flag.',
  about: 'About',
  disclaimer:
    'Quarteryard gives estimates. Verify quantities before ordering, and follow the approved plans for sizes, rebar and bolts.',
} as const;
