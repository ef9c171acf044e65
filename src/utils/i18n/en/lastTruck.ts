export const lastTruck = {
  title: 'Last truck',
  length: 'Length',
  width: 'Width',
  depth: 'Depth',
  waste: 'Waste',
  callIn: 'Call in',
  prompt: 'Enter what is left to fill.',
  fixEntry: 'Fix the marked entry.',
  hint: 'Check the depth in a few spots and enter the deepest. Your job stays as it is.',
} as const;
