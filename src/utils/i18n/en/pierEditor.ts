export const pierEditor = {
  drawing: 'A pier from the side and from above',
  shape: 'Shape',
  shapes: { round: 'Round', square: 'Square' },
  pierCount: 'Piers',
  depth: 'Depth',
  size: { round: 'Diameter', square: 'Side' },
  rebar: 'Rebar',
  verticalBarCount: 'Verticals',
  tieSpacing: 'Tie spacing',
  cageHint: 'Per pier, with {{barSize}} ties and {{cover}} of cover.',
  labels: {
    unknownPiers: '? piers',
    piers_one: '{{count}} pier',
    piers_other: '{{count}} piers',
    verticals: '({{barCount}}) {{barSize}} vertical',
    ties: '({{barCount}}) {{barSize}} ties at {{spacing}}',
  },
} as const;
