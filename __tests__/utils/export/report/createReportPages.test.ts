import type { Job, PriceItem } from '../../../../src/utils/api/generated/types.gen';
import { calculateBudget } from '../../../../src/utils/budget/calculateBudget';
import { measureText } from '../../../../src/utils/drawing/measureText';
import type { Page } from '../../../../src/utils/drawing/sheet/page';
import { writePdf } from '../../../../src/utils/export/pdf/writePdf';
import { createReportPages } from '../../../../src/utils/export/report/createReportPages';
import { getPourDetails } from '../../../../src/utils/job/pours';
import { calculateTakeoff } from '../../../../src/utils/takeoff/calculateTakeoff';
import { CASE_JOBS, getCaseJob } from '../../../fixtures/caseJobs';
import { createExportContext } from '../formatFixtures';
import { PDF_OPTIONS, readPdf } from '../pdf/pdfFixtures';

const HOUSE = getCaseJob('Alder St. ranch');
const TITLE_BLOCK = {
  company: 'Peña Concrete',
  licenseNumber: '123',
  drawnBy: 'Al',
  hasLogo: true,
};
const CONCRETE_PRICE: PriceItem = {
  id: '00000000-0000-4000-8000-000000000001',
  material: 'concrete_yd',
  label: '',
  unit: 'yd3',
  price: '100',
};
const LARGE_JOB: Job = {
  ...HOUSE,
  name: 'W'.repeat(80),
  address: 'W'.repeat(200),
  elements: Array.from({ length: 10 }, () => HOUSE.elements)
    .flat()
    .map((element, index) => ({ ...element, id: String(index), name: 'W'.repeat(80) })),
};

function createPages(job: Job, priceItems: PriceItem[] = []): Page[] {
  const budget = calculateBudget(calculateTakeoff(job), priceItems, 5);
  const input = { job, budget, titleBlock: TITLE_BLOCK, dateText: 'Oct 6, 2027' };
  return createReportPages(input, createExportContext());
}

function listTextItems({ items }: Page) {
  return items.filter((item) => item.type === 'text');
}

function listTexts(pages: Page[]): string[] {
  return pages.flatMap(listTextItems).map(({ text }) => text);
}

function listTextBoxes(page: Page) {
  return listTextItems(page).map(({ text, x, y, fontSizePt, anchor }) => {
    const widthPt = measureText(text, fontSizePt);
    const left = x - widthPt * { start: 0, middle: 0.5, end: 1 }[anchor];
    return { text, left, right: left + widthPt, top: y - 0.7 * fontSizePt, bottom: y };
  });
}

/** Returns each text that crosses the border or another text. */
function listMisplacedTexts(page: Page): string[] {
  const boxes = listTextBoxes(page);
  return boxes
    .filter((box) => {
      const isOutside = box.left < 27 || box.right > 585 || box.top < 27 || box.bottom > 765;
      const isOverlapping = boxes.some(
        (other) =>
          other !== box &&
          other.left < box.right &&
          box.left < other.right &&
          other.top < box.bottom &&
          box.top < other.bottom,
      );
      return isOutside || isOverlapping;
    })
    .map(({ text }) => text);
}

test('lists a pour with its date and mix', () => {
  const pour = { ...getPourDetails([], 1), date: '2027-10-06', mixNote: '3,500 psi' };
  const texts = listTexts(createPages({ ...HOUSE, pours: [pour] }));
  expect(texts).toContain('Wed, Oct 6, 2027 · 3,500 psi');
});

test('lists the size of an element', () => {
  expect(listTexts(createPages(HOUSE))).toContain(`24' × 24' × 4"`);
});

test('shows no dollar amount without prices', () => {
  const texts = listTexts(createPages(HOUSE));
  expect(texts).toContain('Not priced');
  expect(texts.filter((text) => text.includes('$'))).toEqual([]);
});

test('marks a total that leaves out materials', () => {
  const texts = listTexts(createPages(HOUSE, [CONCRETE_PRICE]));
  expect(texts).toEqual(expect.arrayContaining(['BUDGET SO FAR', 'Total so far']));
});

test('has no cut list for a job without rebar', () => {
  const job = { ...HOUSE, elements: HOUSE.elements.filter(({ type }) => type === 'steps') };
  expect(listTexts(createPages(job)).filter((text) => text.startsWith('CUT LIST'))).toEqual([]);
});

test('carries the disclaimer', () => {
  const texts = listTexts(createPages(HOUSE));
  expect(texts).toContain('Estimate only. Verify quantities before ordering.');
});

test('writes a job name with punctuation, a newline and an emoji into the PDF as text', async () => {
  const job = { ...HOUSE, name: '"Peña",\n=1+1 %%c ../ 🚧' };
  const [page] = await readPdf(await writePdf(createPages(job), PDF_OPTIONS));
  expect(page.texts).toContain('"Peña", =1+1 %%c ../ ◊');
});

test('numbers every page', () => {
  const texts = listTexts(createPages(HOUSE));
  expect(texts.filter((text) => /^\d+ of \d+$/.test(text))).toEqual(['1 of 3', '2 of 3', '3 of 3']);
});

test('repeats the heading and column labels after a page break', () => {
  const [, secondPage] = createPages(LARGE_JOB);
  expect(listTexts([secondPage]).slice(1, 3)).toEqual(['ELEMENTS, CONTINUED', 'ELEMENT']);
});

test('keeps the text of every case job apart and inside the border', () => {
  const pages = CASE_JOBS.flatMap((job) => createPages(job, [CONCRETE_PRICE]));
  expect(pages.flatMap(listMisplacedTexts)).toEqual([]);
});

test('keeps the longest names apart and inside the border', () => {
  expect(createPages(LARGE_JOB).flatMap(listMisplacedTexts)).toEqual([]);
});
