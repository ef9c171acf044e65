export const startup = {
  appName: 'Quarteryard',
  loading: 'Opening your jobs',
  readFailed: {
    title: 'Couldn’t open your jobs',
    message: 'Nothing was erased. Try again, and restart the phone if this keeps happening.',
  },
  corrupt: {
    title: 'Some saved work is damaged',
    message: 'Nothing was erased. Try again, or open the app without the damaged part.',
  },
  newerVersion: {
    title: 'Update the app',
    message:
      'Your jobs were saved by a newer Quarteryard. They are safe. Update the app to open them.',
  },
  skip: {
    action: 'Open without it',
    title: 'Open without the damaged part?',
    message:
      'Your draft, settings or an unsent change may be missing. Everything that can be read is kept.',
    confirm: 'Open anyway',
  },
  writeFailed: 'Not saved. Keep the app open and free up some storage.',
} as const;
