import fc from 'fast-check';
import type { PierParams } from '../../../../src/utils/api/generated/types.gen';
import { drawPierSection } from '../../../../src/utils/drawing/pier/drawPierSection';
import { listPierBarSets } from '../../../../src/utils/takeoff/pier/pierBars';
import { createPiers } from '../../../fixtures/elements';
import { createContext, listLayerEntities } from '../drawingFixtures';
import { listFaultyLabels } from '../labelFaults';
import { listLabelTexts, PROPERTY_OPTIONS, sectionContexts } from '../sectionFixtures';

const singlePiers: fc.Arbitrary<PierParams> = fc.record({
  pierCount: fc.constant(1),
  shape: fc.constantFrom('round', 'square'),
  sizeIn: fc.constantFrom(8, 12, 17.6875, 240),
  depthFt: fc.constantFrom(1, 4, 10.53125, 1000),
  barSize: fc.constant('#4'),
  verticalBarCount: fc.integer({ min: 1, max: 50 }),
  tieSpacingIn: fc.constantFrom(2, 11.6875, 12, 144),
});

function drawPiers(overrides: Partial<PierParams>) {
  return drawPierSection(createPiers(overrides).params, createContext());
}

test('the drawn verticals and ties are the counted ones', () => {
  fc.assert(
    fc.property(singlePiers, (params) => {
      const bars = listLayerEntities(drawPiers(params), 'bar');
      const verticals = bars.filter(({ type }) => type === 'circle');
      const ties = bars.flatMap((bar) =>
        bar.type === 'lineSet' && bar.targetId === 'tieSpacingIn' ? bar.lines : [],
      );
      expect([verticals.length, ties.length]).toEqual(
        listPierBarSets(params).map(({ barCount }) => barCount),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a reinforced pier shows its bars, count and sizes', () => {
  expect(listLabelTexts(drawPiers({}))).toEqual([
    '(4) #4 vertical',
    '(5) #3 ties at 12"',
    '6 piers',
    `4'-0"`,
    '12"',
  ]);
});

test('an unknown size is a question mark', () => {
  expect(listLabelTexts(drawPiers({ pierCount: NaN, depthFt: NaN }))).toEqual([
    '(4) #4 vertical',
    '(?) #3 ties at 12"',
    '? piers',
    '?',
    '12"',
  ]);
});

test('a pier without verticals has no bars', () => {
  expect(listLayerEntities(drawPiers({ verticalBarCount: 0 }), 'bar')).toEqual([]);
});

test('no label overlaps another or leaves the frame', () => {
  fc.assert(
    fc.property(singlePiers, sectionContexts, (params, context) => {
      expect(listFaultyLabels(drawPierSection(params, context))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('each of the five sizes has a label', () => {
  fc.assert(
    fc.property(singlePiers, sectionContexts, (params, context) => {
      expect(listLabelTexts(drawPierSection(params, context))).toHaveLength(5);
    }),
    PROPERTY_OPTIONS,
  );
});
