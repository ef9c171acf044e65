// Writes every export of a job file: npm run export-job -- JOB.json OUTPUT_DIRECTORY
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Job } from '../../src/utils/api/generated/types.gen';
import { measureText } from '../../src/utils/drawing/measureText';
import { WHITE_PAPER } from '../../src/utils/drawing/sheet/palettes';
import { createExportFile, type ExportInput } from '../../src/utils/export/createExportFile';
import { EXPORT_FORMATS, FILE_TYPES } from '../../src/utils/export/exportFormats';
import { describeImportFailure } from '../../src/utils/export/json/importFailure';
import { importJob } from '../../src/utils/export/json/importJob';
import { createFormatter } from '../../src/utils/i18n/createFormatter';
import { createI18n } from '../../src/utils/i18n/createI18n';

const USAGE = 'Usage: npm run export-job -- JOB.json OUTPUT_DIRECTORY';

const { t, language } = createI18n();
const context = {
  translate: t,
  formatter: createFormatter(t, 'imperial'),
  measureText,
};

/** A subscriber's export with default settings, no title block entries and no prices. */
function createExportInput(job: Job): ExportInput {
  return {
    job,
    sheetOptions: {
      paperSize: 'letter',
      isPaid: true,
      titleBlock: { company: '', licenseNumber: '', drawnBy: '', hasLogo: false },
      dateText: new Date().toLocaleDateString(language, { dateStyle: 'medium' }),
      seismicCategory: job.seismicCategory,
    },
    palette: WHITE_PAPER,
    priceItems: [],
    shortLoadYd: 0,
    logo: null,
  };
}

async function exportJob([jobPath, outputDirectory]: string[]): Promise<void> {
  if (!jobPath || !outputDirectory) throw new Error(USAGE);
  const result = importJob(await readFile(jobPath, 'utf8'), randomUUID);
  if (result.status === 'failed') {
    throw new Error(`${jobPath}: ${describeImportFailure(result, t)}`);
  }

  const input = createExportInput(result.job);
  await mkdir(outputDirectory, { recursive: true });
  for (const format of EXPORT_FORMATS) {
    const { bytes } = await createExportFile(format, input, context);
    const outputPath = path.join(outputDirectory, FILE_TYPES[format].baseName);
    await writeFile(outputPath, bytes);
    console.log(outputPath);
  }
}

exportJob(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
