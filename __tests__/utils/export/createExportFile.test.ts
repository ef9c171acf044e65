// Jest cannot run the dynamic import of the PDF writer, so exportJob.test.ts covers the PDF formats.
import { WHITE_PAPER } from '../../../src/utils/drawing/sheet/palettes';
import { createExportFile, type ExportInput } from '../../../src/utils/export/createExportFile';
import { createJobWith, createRectangleSlab } from '../../fixtures/elements';
import { AWKWARD_NAMES, createExportContext } from './formatFixtures';

const context = createExportContext();

function createInput(name: string): ExportInput {
  return {
    job: createJobWith([{ ...createRectangleSlab(30, 20), name }], { name }),
    sheetOptions: {
      paperSize: 'letter',
      isPaid: true,
      titleBlock: { company: name, licenseNumber: '', drawnBy: '', hasLogo: false },
      dateText: 'Oct 6, 2027',
      seismicCategory: null,
    },
    palette: WHITE_PAPER,
    priceItems: [],
    shortLoadYd: 5,
    logo: null,
  };
}

test.each([
  ['planDxf', 'Peña - plan.dxf', 'application/dxf', /^0\r\nSECTION/],
  ['takeoffCsv', 'Peña - takeoff.csv', 'text/csv', /^\uFEFFSection,.*Peña/s],
  ['jobJson', 'Peña - job.json', 'application/json', /^\{"format":"quarteryard-job".*Peña/],
] as const)('%s is the file %j', async (format, fileName, mimeType, contentPattern) => {
  const file = await createExportFile(format, createInput('Peña'), context);
  expect(file).toMatchObject({ fileName, mimeType });
  expect(Buffer.from(file.bytes).toString('utf8')).toMatch(contentPattern);
});

describe.each(['planDxf', 'takeoffCsv', 'jobJson'] as const)('%s', (format) => {
  test.each(AWKWARD_NAMES)('the name %j does not stop the export', async (name) => {
    const { bytes } = await createExportFile(format, createInput(name), context);
    expect(bytes.length).toBeGreaterThan(0);
  });
});
