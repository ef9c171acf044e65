import fc from 'fast-check';
import type { Job, PriceItem } from '../../../src/utils/api/generated/types.gen';
import { sumRoundedFigures } from '../../../src/utils/budget/budgetQuantities';
import { calculateBudget } from '../../../src/utils/budget/calculateBudget';
import { describeBudgetLine, describeBudgetTotal } from '../../../src/utils/budget/describeBudget';
import { getPriceUnit } from '../../../src/utils/budget/priceUnits';
import { createFormatter } from '../../../src/utils/i18n/createFormatter';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import { calculateTakeoff } from '../../../src/utils/takeoff/calculateTakeoff';
import { groupThousands } from '../../../src/utils/units/formatDecimal';
import { createJobWith, createRectangleSlab } from '../../fixtures/elements';
import { createPriceItem } from '../../fixtures/priceItems';

const { t } = createI18n();
const SHORT_LOAD_YD = 5;
/** 8.00 yd³ in one truck, 100 lf of form board and 38 stakes. */
const DRIVEWAY = createJobWith([createRectangleSlab(30, 20)]);
const CONCRETE = createPriceItem('concrete_yd', '165', 'yd3');

function calculateJobBudget(items: PriceItem[], job: Job = DRIVEWAY) {
  return calculateBudget(calculateTakeoff(job), items, SHORT_LOAD_YD);
}

describe('quantities', () => {
  test('concrete is priced by the ordered yards', () => {
    expect(calculateJobBudget([CONCRETE]).totalCents).toBe(132000);
  });

  test('the total is the sum of the rounded lines', () => {
    const items = [
      createPriceItem('form_lf', '0.8551', 'ft'),
      createPriceItem('stake', '1.0025', 'piece'),
    ];
    expect(calculateJobBudget(items).totalCents).toBe(12361);
  });

  test.each([
    ['cutList', 26000],
    ['length', 15000],
  ] as const)('sticks follow the %s basis', (stickBasis, expectedCents) => {
    const slab = createRectangleSlab(12, 12, {
      barSize: '#4',
      barSpacingXIn: 12,
      barSpacingYIn: 12,
    });
    const items = [createPriceItem('rebar_stick_4', '10', 'stick')];
    expect(calculateJobBudget(items, createJobWith([slab], { stickBasis })).totalCents).toBe(
      expectedCents,
    );
  });

  test.each([
    [10, null],
    [5, 7500],
    [4, 15000],
  ])('8 yd³ in %i yd³ trucks has %p cents of short-load fees', (truckCapacityYd, expectedCents) => {
    const items = [createPriceItem('short_load_fee', '75', 'shortLoad')];
    expect(calculateJobBudget(items, { ...DRIVEWAY, truckCapacityYd }).totalCents).toBe(
      expectedCents,
    );
  });

  test.each(['imperial', 'metric'] as const)(
    '%s quantities round as Results does',
    (unitSystem) => {
      const formatter = createFormatter(t, unitSystem);
      const formatters = [
        ['volume', formatter.formatOrderedVolume],
        ['length', formatter.formatLinearLength],
        ['area', formatter.formatArea],
        ['weight', formatter.formatTons],
      ] as const;
      const figures = fc.integer({ min: 1, max: 1_000_000 }).map((hundredths) => hundredths / 100);
      fc.assert(
        fc.property(figures, fc.constantFrom(...formatters), (figure, [basis, formatFigure]) => {
          const quantity = sumRoundedFigures([figure], getPriceUnit(basis, unitSystem));
          expect(groupThousands(quantity)).toBe(formatFigure(figure).value);
        }),
        { seed: 1 },
      );
    },
  );
});

describe('missing prices', () => {
  test('a budget without prices has no total', () => {
    expect(describeBudgetTotal(calculateJobBudget([]), t).amount).toBe('Not priced');
  });

  test('the total names what it leaves out', () => {
    expect(describeBudgetTotal(calculateJobBudget([CONCRETE]), t).omissionNote).toBe(
      'Leaves out 2 items that are not priced: form board, stakes.',
    );
  });

  test('a typed zero is a price', () => {
    expect(calculateJobBudget([createPriceItem('stake', '0', 'piece')]).totalCents).toBe(0);
  });
});

describe('two items of one material', () => {
  test('the higher price counts in either order', () => {
    const higher = createPriceItem('concrete_yd', '170', 'yd3');
    const totals = [
      [CONCRETE, higher],
      [higher, CONCRETE],
    ].map((items) => calculateJobBudget(items).totalCents);
    expect(totals).toEqual([136000, 136000]);
  });

  test('prices in different units are compared per yard', () => {
    const lower = createPriceItem('concrete_yd', '200', 'm3');
    expect(calculateJobBudget([lower, CONCRETE]).totalCents).toBe(132000);
  });
});

describe('other items', () => {
  test.each([
    ['reference', null],
    ['job', 200],
    ['pour', 200],
    ['truck', 400],
    ['yd3', 1600],
    ['ft2', 120000],
  ] as const)('$2 with unit %s adds %p cents', (unit, expectedCents) => {
    const items = [createPriceItem('other', '2', unit, 'Fiber')];
    expect(calculateJobBudget(items, { ...DRIVEWAY, truckCapacityYd: 5 }).totalCents).toBe(
      expectedCents,
    );
  });

  test('an unknown unit is left out', () => {
    const item = { ...createPriceItem('other', '2', 'job', 'Pump'), unit: 'hour' };
    expect(calculateJobBudget([item]).totalCents).toBeNull();
  });
});

describe('in metric', () => {
  function describeConcreteLine(item: PriceItem) {
    const context = { t, formatter: createFormatter(t, 'metric') };
    return calculateJobBudget([item]).lines.map((line) => describeBudgetLine(line, context))[0];
  }

  test('a metric price multiplies the metric order', () => {
    expect(describeConcreteLine(createPriceItem('concrete_yd', '215', 'm3'))).toMatchObject({
      detail: '6.12 m³ × $215.00',
      amount: '$1,315.80',
    });
  });

  test('a price per yard keeps its amount', () => {
    expect(describeConcreteLine(CONCRETE)).toMatchObject({
      detail: '6.12 m³, priced as 8.00 yd³ × $165.00',
      amount: '$1,320.00',
    });
  });
});
