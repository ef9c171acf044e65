export const share = {
  locked: '{{label}}, needs Pro',
  preparing: 'Getting it ready…',
  failure: {
    diskFull: 'Your phone is out of storage. Free up some space, then try again.',
    failed: 'That didn’t share. Your job is safe. Try again.',
  },
  export: {
    title: 'Export',
    planPdf: { title: 'Plan sheets, PDF', detail: 'To scale on {{paperSize}}, for the crew' },
    planDxf: { title: 'CAD drawing, DXF', detail: 'Full size, on layers, for the engineer' },
    takeoffPdf: { title: 'Report, PDF', detail: 'Pours, materials, cut list and budget' },
    takeoffCsv: { title: 'Spreadsheet, CSV', detail: 'Every quantity, for Excel or Sheets' },
    jobJson: { title: 'Job file, JSON', detail: 'Opens as a job on another phone' },
  },
  card: {
    title: 'Summary card',
    share: 'Share image',
    fileName: 'summary.png',
    brand: 'Quarteryard',
    moreElements: '+ {{count}} more',
  },
} as const;
