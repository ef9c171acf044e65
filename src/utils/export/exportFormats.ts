export const EXPORT_FORMATS = [
  'planPdf',
  'planDxf',
  'takeoffPdf',
  'takeoffCsv',
  'jobJson',
] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const FILE_TYPES: Record<ExportFormat, { baseName: string; mimeType: string }> = {
  planPdf: { baseName: 'plan.pdf', mimeType: 'application/pdf' },
  planDxf: { baseName: 'plan.dxf', mimeType: 'application/dxf' },
  takeoffPdf: { baseName: 'takeoff.pdf', mimeType: 'application/pdf' },
  takeoffCsv: { baseName: 'takeoff.csv', mimeType: 'text/csv' },
  jobJson: { baseName: 'job.json', mimeType: 'application/json' },
};
