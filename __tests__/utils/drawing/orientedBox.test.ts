import { createSegmentBox, doBoxesOverlap } from '../../../src/utils/drawing/orientedBox';

function createBox(startX: number, startY: number, endX: number, endY: number) {
  return createSegmentBox({ start: { x: startX, y: startY }, end: { x: endX, y: endY } }, 1);
}

test('crossing boxes overlap', () => {
  expect(doBoxesOverlap(createBox(0, 0, 10, 10), createBox(0, 10, 10, 0))).toBe(true);
});

test('parallel slanted boxes are apart although their bounds overlap', () => {
  expect(doBoxesOverlap(createBox(0, 0, 10, 10), createBox(2, 0, 12, 10))).toBe(false);
});

test('boxes that touch end to end do not overlap', () => {
  expect(doBoxesOverlap(createBox(0, 0, 5, 0), createBox(5, 0, 9, 0))).toBe(false);
});
