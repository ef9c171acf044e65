export const paywall = {
  brand: 'Quarteryard Pro',
  features: {
    savedJobs: {
      headline: 'Keep every job',
      pitch: 'Measure it once. Have it on pour day.',
      title: 'Saved jobs, on any phone',
      description: 'Save as many as you bid, even with no signal. They back up when it returns.',
    },
    forecast: {
      headline: 'Pick the right day',
      pitch: 'See the freeze before you book the truck.',
      title: '16 days of pour weather',
      description: 'The best day, hour-by-hour charts, a start time and the protection to bring.',
    },
  },
  sampleDays: { rain: 'Mon', wind: 'Tue', best: 'Wed', cool: 'Thu', cold: 'Fri' },
  sampleJobs: { foundation: 'Alder St. ranch', slab: 'Patio', steps: 'Stoop' },
  timeline: {
    start: { title: 'Today', description: 'All of Pro, free. No card needed.' },
    reminder: { title: 'Day 11', description: 'The app tells you 3 days are left.' },
    end: { title: 'Day 14', description: 'It ends. Your jobs stay readable.' },
  },
  status: {
    trial: {
      title_one: '{{count}} day left in your trial',
      title_other: '{{count}} days left in your trial',
      description: 'It ends {{date}}. Subscribe to keep saving and editing jobs after that.',
    },
    pro: { title: 'You have Pro', description: 'Paid through {{date}}.' },
    expired: {
      title: 'Pro ended {{date}}',
      description: 'You can still open, copy and delete your saved jobs. Subscribe to edit them.',
    },
    trialUsed: {
      title: 'Your free trial is used',
      description: 'Each Google account gets one trial. Subscribe to get Pro again.',
    },
  },
  signInTitle: 'Sign in to start your 14-day free trial',
  startTrial: 'Start 14-day free trial',
  startingTrial: 'Starting your trial…',
  trialTerms: 'One trial per Google account. It never renews.',
  subscribe: 'Subscribe',
  subscribing: 'Opening the store…',
  priceTerms: 'Your app store shows the price before you pay.',
  restore: 'Restore purchases',
  nothingToRestore: 'No subscription was found for this account.',
  unlocked: 'Pro is on.',
} as const;
