import type { Job } from '../../../src/utils/api/generated/types.gen';
import { createFormatter } from '../../../src/utils/i18n/createFormatter';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import { sumBy } from '../../../src/utils/takeoff/arithmetic';
import { calculateTakeoff } from '../../../src/utils/takeoff/calculateTakeoff';
import {
  explainElementConcrete,
  explainJobConcrete,
  explainPour,
} from '../../../src/utils/takeoff/working/explainConcrete';
import { explainRebar } from '../../../src/utils/takeoff/working/explainRebar';
import { listFoundationFigures } from '../../../src/utils/takeoff/working/listFoundationFigures';
import { listLayoutFigures } from '../../../src/utils/takeoff/working/listLayoutFigures';
import { listMaterialFigures } from '../../../src/utils/takeoff/working/listMaterialFigures';
import { listPierFigures } from '../../../src/utils/takeoff/working/listPierFigures';
import type { Working } from '../../../src/utils/takeoff/working/working';
import type { UnitSystem } from '../../../src/utils/units/unitSystem';
import { CASE_JOBS, getCaseJob } from '../../fixtures/caseJobs';

const { t } = createI18n();

function listWorkings(job: Job, unitSystem: UnitSystem): Working[] {
  const context = { t, formatter: createFormatter(t, unitSystem) };
  const takeoff = calculateTakeoff(job);
  const elementFigures = takeoff.elements.flatMap((elementTakeoff, index) => {
    const element = job.elements[index];
    if (element?.type === 'foundation')
      return listFoundationFigures(element.params, elementTakeoff, job, context);
    if (element?.type === 'pier') return listPierFigures(element.params, elementTakeoff, context);
    if (element?.type === 'slab' && elementTakeoff.details.type === 'slab')
      return listLayoutFigures(element.params, elementTakeoff.details, context);
    return [];
  });
  return [
    explainJobConcrete(job, takeoff, context),
    ...takeoff.pours.map((pour) => explainPour(job, takeoff, pour, context)),
    ...takeoff.elements.map((element) => explainElementConcrete(takeoff, element, context)),
    ...takeoff.rebar.map((rebar) => explainRebar(rebar, takeoff.elements, context)),
    ...[...elementFigures, ...listMaterialFigures(takeoff.elements, context)].map(
      (figure) => figure.working,
    ),
  ];
}

describe.each(CASE_JOBS)('$name', (job) => {
  test('has lines that add up to each figure', () => {
    for (const { title, total, sections } of listWorkings(job, 'imperial')) {
      const sum = sumBy(
        sections.flatMap((section) => section.lines),
        (line) => line.amount,
      );
      expect({ title, sum }).toEqual({ title, sum: expect.closeTo(total, 5) });
    }
  });

  test('has no missing string or value', () => {
    expect(JSON.stringify(listWorkings(job, 'imperial'))).not.toMatch(
      /\{\{|NaN|undefined|working\.|results\./,
    );
  });

  test('has no imperial unit in metric', () => {
    const texts = listWorkings(job, 'metric').flatMap(({ sections, relatedFigures = [] }) =>
      [...sections.flatMap((section) => section.lines), ...relatedFigures].map(
        ({ formula }) => formula,
      ),
    );
    expect(texts.join('\n')).not.toMatch(/\d['"]|yd³|sq ft|\blb\b|tons/);
  });
});

describe('the working of Alder St. ranch', () => {
  function findWorking(title: string, unitSystem: UnitSystem = 'imperial'): Working | undefined {
    return listWorkings(getCaseJob('Alder St. ranch'), unitSystem).find(
      (working) => working.title === title,
    );
  }

  test.each([
    ['Wall concrete', `148' × 24" high × 8" thick`],
    ['Front steps', `5' wide × (5'-9" × 4" base + 6 blocks of 11" × 7" + 3' × 21" landing)`],
    ['Anchor bolts', `148' ÷ 72" apart, rounded up`],
    ['Snap ties', '25 facing pairs of panels × 4 ties'],
    ['Rebar chairs', '576 sq ft ÷ 9 sq ft each, rounded up'],
  ])('starts %s with %s', (title, expected) => {
    expect(findWorking(title)?.sections[0]?.lines[0]?.formula).toBe(expected);
  });

  test('gives the length of an upright', () => {
    expect(findWorking('Uprights')?.relatedFigures).toMatchObject([
      { formula: '24" wall + 8" footing − 4 1/2" cover + 8" hook', text: `2'-11 1/2"` },
    ]);
  });

  test('converts the unit weight of rebar to metric', () => {
    expect(findWorking('#4 rebar', 'metric')?.relatedFigures?.[2]?.formula).toBe(
      '653.275 m × 0.994 kg per m',
    );
  });
});
