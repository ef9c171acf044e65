export const drawing = {
  arcLength: '{{length}} curve',
  diameter: '{{length}} across',
  emptyPlan: 'A slab outline waiting for its measurements',
  gap: '{{length}} gap',
  section: {
    bolts: 'Bolts at {{spacing}}',
    footingBars: '({{barCount}}) {{barSize}} in footing',
    uprights: '{{barSize}} uprights at {{spacing}}',
    wallBars: '({{barCount}}) {{barSize}} in wall',
    wallThickness: '{{thickness}} wall',
  },
  unknownLength: '?',
} as const;
