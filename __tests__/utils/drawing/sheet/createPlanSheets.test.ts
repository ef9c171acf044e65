import {
  createPlanSheet,
  createPlanSheets,
} from '../../../../src/utils/drawing/sheet/createPlanSheets';
import { getCaseJob } from '../../../fixtures/caseJobs';
import { createContext } from '../drawingFixtures';
import { listPageTexts, LONG_WALL_JOB, PAID_OPTIONS, RANCH_JOB, STOOP_JOB } from './sheetFixtures';

const context = createContext();
const SLAB_JOB = getCaseJob('Slab 20 x 30, no waste');

test('creates a sheet for each element', () => {
  expect(createPlanSheets(RANCH_JOB, PAID_OPTIONS, context).map(({ title }) => title)).toEqual([
    'House foundation',
    'Garage slab',
    'Front steps',
    'Deck piers',
  ]);
});

test.each([
  [RANCH_JOB, 'tabloid', 'imperial', 'SCALE 1/4" = 1\'-0"'],
  [STOOP_JOB, 'letter', 'imperial', 'SCALE 1 1/2" = 1\'-0"'],
  [LONG_WALL_JOB, 'tabloid', 'imperial', 'SCALE 1" = 20\''],
  [RANCH_JOB, 'tabloid', 'metric', 'SCALE 1:50'],
] as const)(
  'selects the largest standard scale that fits (case %#)',
  (job, paperSize, unitSystem, expected) => {
    const page = createPlanSheet(
      job,
      0,
      { ...PAID_OPTIONS, paperSize },
      createContext(0, 0, unitSystem),
    );
    expect(listPageTexts(page).find((text) => text.startsWith('SCALE'))).toBe(expected);
  },
);

test('draws a 30 ft edge 540 pt long at 1/4 in per foot', () => {
  const [fill] = createPlanSheet(SLAB_JOB, 0, PAID_OPTIONS, context).items;
  const [, startX, endX] = (fill?.type === 'path' && /^M(\S+) \S+?L(\S+)/.exec(fill.d)) || [];
  expect(Number(endX) - Number(startX)).toBeCloseTo(540, 1);
});

test('a paid sheet has its section and title block', () => {
  expect(listPageTexts(createPlanSheet(RANCH_JOB, 0, PAID_OPTIONS, context))).toEqual(
    expect.arrayContaining([
      'STEM WALL SECTION',
      'Sawtooth Concrete',
      'License no. RCE-48213',
      '1 of 4',
    ]),
  );
});

test.each([
  [true, ['STEM WALL SECTION', 'Sawtooth Concrete']],
  [false, ['QUARTERYARD']],
])(
  'the watermark replaces the section and title block unless paid (isPaid %s)',
  (isPaid, expected) => {
    const texts = listPageTexts(
      createPlanSheet(RANCH_JOB, 0, { ...PAID_OPTIONS, isPaid }, context),
    );
    expect(
      ['QUARTERYARD', 'STEM WALL SECTION', 'Sawtooth Concrete'].filter((text) =>
        texts.includes(text),
      ),
    ).toEqual(expected);
  },
);

test.each([
  [null, 'Seismic design category: not available.'],
  ['D', 'Seismic design category: D.'],
] as const)('notes the seismic category %s', (seismicCategory, expected) => {
  const page = createPlanSheet(RANCH_JOB, 0, { ...PAID_OPTIONS, seismicCategory }, context);
  expect(listPageTexts(page)).toContain(expected);
});

test('rejects an elementIndex outside the job', () => {
  expect(() => createPlanSheet(RANCH_JOB, 4, PAID_OPTIONS, context)).toThrow(RangeError);
});
