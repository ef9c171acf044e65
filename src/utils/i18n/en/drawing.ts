export const drawing = {
  arcLength: '{{length}} curve',
  diameter: '{{length}} across',
  emptyPlan: 'A slab outline waiting for its measurements',
  unknownLength: '?',
} as const;
