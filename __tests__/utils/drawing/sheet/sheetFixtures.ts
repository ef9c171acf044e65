import type { Job, JobElement } from '../../../../src/utils/api/generated/types.gen';
import type { Page, TextItem } from '../../../../src/utils/drawing/sheet/page';
import type { SheetOptions } from '../../../../src/utils/drawing/sheet/sheetOptions';
import { DEFAULT_FLIGHT, DEFAULT_FOUNDATION_PARAMS } from '../../../../src/utils/job/defaults';
import { getCaseJob } from '../../../fixtures/caseJobs';
import { createRectangle } from '../drawingFixtures';

export const PAID_OPTIONS: SheetOptions = {
  paperSize: 'tabloid',
  isPaid: true,
  titleBlock: {
    company: 'Sawtooth Concrete',
    licenseNumber: 'RCE-48213',
    drawnBy: 'M. Ortega',
    hasLogo: true,
  },
  dateText: 'Oct 6, 2027',
  seismicCategory: null,
};

export const RANCH_JOB = getCaseJob('Alder St. ranch');

const ELEMENT_BASE = { id: 'element-1', name: 'Element', pourNumber: 1 };

function createJob(name: string, element: JobElement): Job {
  return { ...RANCH_JOB, name, elements: [element] };
}

export const STOOP_JOB = createJob('3 ft stoop', {
  ...ELEMENT_BASE,
  type: 'slab',
  params: createRectangle(3, 3, {
    thickEdges: [
      { edgeIndex: 0, widthIn: 8, depthIn: 12 },
      { edgeIndex: 1, widthIn: 12, depthIn: 18 },
    ],
    barSize: '#4',
    boltSpacingIn: 48,
    gravelDepthIn: 4,
    hasVaporBarrier: true,
    hasWireMesh: true,
  }),
});

export const LONG_WALL_JOB = createJob('200 ft wall', {
  ...ELEMENT_BASE,
  type: 'foundation',
  params: {
    ...DEFAULT_FOUNDATION_PARAMS,
    isClosed: false,
    segments: [
      { lengthFt: 200, angleDeg: 0, pops: [{ type: 'out', offsetFt: 60, widthFt: 4, depthFt: 2 }] },
    ],
  },
});

export const MANY_FLIGHTS_JOB = createJob('Six flights', {
  ...ELEMENT_BASE,
  type: 'steps',
  params: {
    flights: [1, 2, 3, 5, 8, 12].map((riserCount) => ({
      ...DEFAULT_FLIGHT,
      widthFt: 3,
      riserCount,
      landingLengthFt: 3,
    })),
  },
});

export function listTextItems({ items }: Page): TextItem[] {
  return items.filter((item) => item.type === 'text');
}

export function listPageTexts(page: Page): string[] {
  return listTextItems(page).map(({ text }) => text);
}
