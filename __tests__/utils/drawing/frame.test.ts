import {
  convertToModel,
  convertToViewport,
  createUniformMargins,
  fitFrame,
} from '../../../src/utils/drawing/frame';

const frame = fitFrame(
  { minX: 0, minY: 0, maxX: 20, maxY: 10 },
  { widthPt: 300, heightPt: 120 },
  createUniformMargins(10),
);

test('the tighter axis sets the scale', () => {
  expect(frame.pointsPerFoot).toBe(10);
});

test('the subject is centered, with its origin at the bottom left', () => {
  expect(convertToViewport({ x: 0, y: 0 }, frame)).toEqual({ x: 50, y: 110 });
});

test('a viewport point converts to model feet', () => {
  expect(convertToModel({ x: 250, y: 10 }, frame)).toEqual({ x: 20, y: 10 });
});
