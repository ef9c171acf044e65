import { measureText } from '../../../../src/utils/drawing/measureText';
import {
  createSegmentBox,
  doBoxesOverlap,
  type OrientedBox,
} from '../../../../src/utils/drawing/orientedBox';
import { createPlanSheets } from '../../../../src/utils/drawing/sheet/createPlanSheets';
import type { TextItem } from '../../../../src/utils/drawing/sheet/page';
import { createSheetLayout, type Panel } from '../../../../src/utils/drawing/sheet/sheetLayout';
import { translatePoint } from '../../../../src/utils/geometry/point';
import { CASE_JOBS } from '../../../fixtures/caseJobs';
import { createContext } from '../drawingFixtures';
import {
  listTextItems,
  LONG_WALL_JOB,
  MANY_FLIGHTS_JOB,
  PAID_OPTIONS,
  STOOP_JOB,
} from './sheetFixtures';

const LONG_NAME = 'Wasatch Mountain Homeowners '.repeat(3).slice(0, 80);
const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };
const JOBS = [...CASE_JOBS, STOOP_JOB, LONG_WALL_JOB, MANY_FLIGHTS_JOB];

/** From the descenders to the ascenders, in page points. */
function createPageTextBox(item: TextItem): OrientedBox {
  const angleRad = (item.angleDeg * Math.PI) / 180;
  const direction = { x: Math.cos(angleRad), y: Math.sin(angleRad) };
  const widthPt = measureText(item.text, item.fontSizePt);
  const middle = translatePoint(item, { x: direction.y, y: -direction.x }, 0.3 * item.fontSizePt);
  const start = translatePoint(middle, direction, -widthPt * ANCHOR_RATIOS[item.anchor]);
  return createSegmentBox(
    { start, end: translatePoint(start, direction, widthPt) },
    item.fontSizePt,
  );
}

function containsBox({ x, y, widthPt, heightPt }: Panel, { bounds }: OrientedBox): boolean {
  return (
    bounds.minX >= x &&
    bounds.maxX <= x + widthPt &&
    bounds.minY >= y &&
    bounds.maxY <= y + heightPt
  );
}

describe.each([
  ['letter', 'imperial'],
  ['letter', 'metric'],
  ['tabloid', 'imperial'],
  ['tabloid', 'metric'],
] as const)('%s sheets in %s units with 80-character names', (paperSize, unitSystem) => {
  const titleBlock = {
    company: LONG_NAME,
    licenseNumber: LONG_NAME,
    drawnBy: LONG_NAME,
    hasLogo: true,
  };
  const sheets = JOBS.flatMap((job) =>
    createPlanSheets(
      {
        ...job,
        name: LONG_NAME,
        address: LONG_NAME,
        elements: job.elements.map((element) => ({ ...element, name: LONG_NAME })),
      },
      { ...PAID_OPTIONS, paperSize, titleBlock },
      createContext(0, 0, unitSystem),
    ).map((page) =>
      listTextItems(page).map((item) => ({
        id: `${job.name}: ${item.text}`,
        box: createPageTextBox(item),
      })),
    ),
  );

  test('no two texts overlap', () => {
    const overlaps = sheets.flatMap((texts) =>
      texts.flatMap((first, index) =>
        texts
          .slice(index + 1)
          .filter((second) => doBoxesOverlap(first.box, second.box))
          .map((second) => [first.id, second.id]),
      ),
    );
    expect(overlaps).toEqual([]);
  });

  test('every text is inside one panel', () => {
    const layout = createSheetLayout(paperSize, true);
    const panels = [layout.plan, layout.sidebar, layout.titleBlock];
    const outside = sheets
      .flat()
      .filter(({ box }) => !panels.some((panel) => containsBox(panel, box)));
    expect(outside.map(({ id }) => id)).toEqual([]);
  });

  test('every sheet has a plan and a section at standard scales', () => {
    const scaleCounts = sheets.map(
      (texts) => texts.filter(({ id }) => id.includes(': SCALE ')).length,
    );
    expect(Math.min(...scaleCounts)).toBe(2);
  });
});
