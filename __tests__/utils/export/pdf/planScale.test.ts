import { createPlanSheets } from '../../../../src/utils/drawing/sheet/createPlanSheets';
import type { PaperSize } from '../../../../src/utils/drawing/sheet/sheetOptions';
import { writePdf } from '../../../../src/utils/export/pdf/writePdf';
import type { UnitSystem } from '../../../../src/utils/units/unitSystem';
import { getCaseJob } from '../../../fixtures/caseJobs';
import { createExportContext } from '../formatFixtures';
import { PDF_OPTIONS, readPdf } from './pdfFixtures';

const WALL_LENGTH_FT = 28;
const CONCRETE_FILL_OPERATOR = '0.89 0.914 0.945 rg';

async function writeFoundationSheet(paperSize: PaperSize, unitSystem: UnitSystem) {
  const titleBlock = { company: '', licenseNumber: '', drawnBy: '', hasLogo: false };
  const options = { paperSize, isPaid: true, titleBlock, dateText: '', seismicCategory: null };
  const pages = createPlanSheets(
    getCaseJob('Alder St. ranch'),
    options,
    createExportContext(unitSystem),
  );
  const [page] = await readPdf(await writePdf(pages, PDF_OPTIONS));
  return page;
}

/** Returns the longest straight edge of the first concrete fill, in points on the paper. */
function measureLongestWallPt(content: string): number {
  const wallPath = content.split('\nq\n').find((path) => path.includes(CONCRETE_FILL_OPERATOR));
  let scale = 1;
  let point = { x: 0, y: 0 };
  let longestPt = 0;
  for (const line of wallPath?.split('\n') ?? []) {
    const tokens = line.split(' ');
    const operator = tokens.pop();
    const [x, y] = tokens.map(Number);
    if (operator === 'cm') scale *= Math.hypot(x, y);
    if (operator === 'l') longestPt = Math.max(longestPt, Math.hypot(x - point.x, y - point.y));
    if (operator === 'l' || operator === 'm') point = { x, y };
  }
  return longestPt * scale;
}

test.each([
  ['tabloid', 'imperial', `SCALE 1/4" = 1'-0"`, 48],
  ['letter', 'imperial', `SCALE 1/8" = 1'-0"`, 96],
  ['letter', 'metric', 'SCALE 1:100', 100],
] as const)(
  'draws a wall on %s paper in %s units within 0.5%% of %s',
  async (paperSize, unitSystem, expectedScaleText, scaleRatio) => {
    const { content, texts } = await writeFoundationSheet(paperSize, unitSystem);
    const measuredFt = ((measureLongestWallPt(content) / 72) * scaleRatio) / 12;

    expect(texts.find((text) => text.startsWith('SCALE'))).toBe(expectedScaleText);
    expect(Math.abs(measuredFt / WALL_LENGTH_FT - 1)).toBeLessThan(0.005);
  },
);

test.each([
  ['letter', { width: 792, height: 612 }],
  ['tabloid', { width: 1224, height: 792 }],
] as const)('gives %s paper its true size', async (paperSize, expectedSize) => {
  expect((await writeFoundationSheet(paperSize, 'imperial')).size).toEqual(expectedSize);
});
