export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  retry: 'Retry',
  undo: 'Undo',
  none: 'None',
  truckCount_one: '{{count}} truck',
  truckCount_other: '{{count}} trucks',
} as const;
