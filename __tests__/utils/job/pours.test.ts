import {
  findUnusedPourNumber,
  getPourDetails,
  hasPourControls,
  moveElementToPour,
} from '../../../src/utils/job/pours';
import { createFoundation, createJobWith, createRectangleSlab } from '../../fixtures/elements';

const SLAB = createRectangleSlab(30, 20);

test('moves a wall that shares the pour of its footing', () => {
  const moved = moveElementToPour(createFoundation({ wallPourNumber: 1 }), 3);
  expect(moved).toMatchObject({ pourNumber: 3, params: { wallPourNumber: 3 } });
});

test('keeps a separately poured wall in its pour', () => {
  const moved = moveElementToPour(createFoundation({ wallPourNumber: 2 }), 3);
  expect(moved).toMatchObject({ pourNumber: 3, params: { wallPourNumber: 2 } });
});

test('counts the pour of a wall as used', () => {
  expect(findUnusedPourNumber(createJobWith([createFoundation({ wallPourNumber: 2 })]))).toBe(3);
});

test('does not give a new pour the details of an emptied one', () => {
  const pours = [{ ...getPourDetails([], 2), wastePct: 0 }];
  expect(findUnusedPourNumber(createJobWith([SLAB], { pours }))).toBe(3);
});

test('has no unused pour after 20', () => {
  const elements = Array.from({ length: 20 }, (_, index) => ({ ...SLAB, pourNumber: index + 1 }));
  expect(findUnusedPourNumber(createJobWith(elements))).toBeUndefined();
});

test('shows the pour controls of one slab whose pour overrides the waste', () => {
  const pours = [{ ...getPourDetails([], 1), wastePct: 0 }];
  expect(hasPourControls(createJobWith([SLAB], { pours }))).toBe(true);
});
