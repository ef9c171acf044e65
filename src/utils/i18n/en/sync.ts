export const sync = {
  conflictCopySuffix: ' (conflict copy)',
  tooLarge: 'Too big to back up. It’s still on this phone. Split it into two jobs.',
  rejected: 'The server turned it down. It’s still on this phone. Pull down to try again.',
} as const;
