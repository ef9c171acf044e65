import fc from 'fast-check';
import type { Flight } from '../../../../src/utils/api/generated/types.gen';
import { drawFlightSection } from '../../../../src/utils/drawing/steps/drawFlightSection';
import { convertSqNmToSqFeet, measureSignedAreaSqNm } from '../../../../src/utils/geometry/area';
import { DEFAULT_FLIGHT } from '../../../../src/utils/job/defaults';
import { calculateOrder } from '../../../../src/utils/takeoff/calculateOrder';
import { createJobWith, createSteps } from '../../../fixtures/elements';
import { createContext } from '../drawingFixtures';
import { listFaultyLabels } from '../labelFaults';
import {
  listLabelTargetIds,
  listLabelTexts,
  PROPERTY_OPTIONS,
  sectionContexts,
} from '../sectionFixtures';

const CUBIC_FEET_PER_CUBIC_YARD = 27;

const flights: fc.Arbitrary<Flight> = fc.record({
  widthFt: fc.constantFrom(3, 12.53125, 1000),
  riserCount: fc.integer({ min: 1, max: 50 }),
  riserHeightIn: fc.constantFrom(1, 7, 7.6875, 24),
  treadDepthIn: fc.constantFrom(1, 11, 11.375, 240),
  landingLengthFt: fc.constantFrom(0, 0.5, 4, 10.53125, 1000),
  baseThicknessIn: fc.constantFrom(2, 4, 5.5, 48),
  supportType: fc.constantFrom('solid', 'onGrade'),
});

test('the drawn area times the width is the counted volume', () => {
  fc.assert(
    fc.property(flights, (flight) => {
      const [areaSqFt = NaN] = drawFlightSection(flight, createContext())
        .entities.flatMap((entity) => (entity.type === 'region' ? entity.contours : []))
        .map((contour) => convertSqNmToSqFeet(measureSignedAreaSqNm(contour).abs()));
      const { exactYd } = calculateOrder(createJobWith([createSteps(flight)]));
      expect((areaSqFt * flight.widthFt) / CUBIC_FEET_PER_CUBIC_YARD).toBeCloseTo(exactYd, 5);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a stoop shows each size, its rise and its overall length', () => {
  const flight = { ...DEFAULT_FLIGHT, widthFt: 5, riserCount: 3, landingLengthFt: 4 };
  expect(listLabelTexts(drawFlightSection(flight, createContext()))).toEqual([
    `5'-0" wide`,
    '11" tread',
    '7" riser',
    '4" base',
    `1'-9" rise`,
    `4'-0"`,
    `6'-9"`,
  ]);
});

test('an unknown size is a question mark', () => {
  const flight = { ...DEFAULT_FLIGHT, widthFt: NaN, riserCount: NaN };
  expect(listLabelTexts(drawFlightSection(flight, createContext()))).toEqual([
    '? wide',
    '11" tread',
    '7" riser',
    '4" base',
    '? rise',
    '?',
  ]);
});

test('no label overlaps another or leaves the frame', () => {
  fc.assert(
    fc.property(flights, sectionContexts, (flight, context) => {
      expect(listFaultyLabels(drawFlightSection(flight, context))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('each size has a label', () => {
  fc.assert(
    fc.property(flights, sectionContexts, (flight, context) => {
      const sizeKeys = Object.entries(flight).flatMap(([key, value]) =>
        Number(value) > 0 ? [key] : [],
      );
      expect(listLabelTargetIds(drawFlightSection(flight, context))).toEqual(
        expect.arrayContaining(sizeKeys),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
