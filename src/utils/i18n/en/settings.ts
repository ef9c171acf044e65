export const settings = {
  title: 'Settings',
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
