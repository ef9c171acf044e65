export const cutList = {
  title: 'Cut list',
  open: 'See the cuts',
  openFor: 'See the cuts for {{barSize}} rebar',
  barSize: '{{barSize}} rebar',
  summary: '{{stickLength}} sticks · {{offcut}} of offcuts',
  pieces: '{{count}} × {{length}}',
  uncut: 'Use whole',
  offcut: '{{length}} offcut',
  noOffcut: 'No offcut',
  pattern: '{{barSize}}, {{sticks}}: {{pieces}}. {{offcut}}',
  empty: {
    title: 'No rebar to cut',
    message: 'Pick a bar size in a slab, foundation or pier, and its cuts show up here.',
  },
} as const;
