import type { JobElement } from '../../../src/utils/api/generated/types.gen';
import { drawElementThumbnail } from '../../../src/utils/drawing/drawThumbnail';
import {
  DEFAULT_FLIGHT,
  DEFAULT_FOUNDATION_PARAMS,
  DEFAULT_PIER_PARAMS,
} from '../../../src/utils/job/defaults';
import { createRectangle } from './drawingFixtures';

const ELEMENT_FIELDS = { id: 'element', name: 'Element', pourNumber: 1 };

/** Each outline of the thumbnail as "x,y x,y ...", in feet. */
function listOutlines(element: JobElement) {
  return drawElementThumbnail(element, 56)
    .entities.filter((entity) => entity.type === 'polyline')
    .map(({ contour }) => contour.outline.map(({ x, y }) => `${x},${y}`).join(' '));
}

test('a slab shows its own outline', () => {
  expect(listOutlines({ ...ELEMENT_FIELDS, type: 'slab', params: createRectangle(12, 8) })).toEqual(
    ['0,0 12,0 12,8 0,8'],
  );
});

test('an open foundation shows its pops and its free end', () => {
  const pops = [{ type: 'out' as const, offsetFt: 4, widthFt: 3, depthFt: 2 }];
  const params = {
    ...DEFAULT_FOUNDATION_PARAMS,
    isClosed: false,
    segments: [{ lengthFt: 10, angleDeg: 0, pops }],
  };
  expect(listOutlines({ ...ELEMENT_FIELDS, type: 'foundation', params })).toEqual([
    '0,0 4,0 4,-2 7,-2 7,0 10,0',
  ]);
});

test('steps show their side view with the base', () => {
  const flight = {
    ...DEFAULT_FLIGHT,
    widthFt: 4,
    riserCount: 2,
    riserHeightIn: 6,
    treadDepthIn: 12,
    baseThicknessIn: 6,
  };
  expect(listOutlines({ ...ELEMENT_FIELDS, type: 'steps', params: { flights: [flight] } })).toEqual(
    ['0,-0.5 2,-0.5 2,1 1,1 1,0.5 0,0.5'],
  );
});

test('piers show at most six sections', () => {
  const params = { ...DEFAULT_PIER_PARAMS, pierCount: 40, depthFt: 4 };
  expect(listOutlines({ ...ELEMENT_FIELDS, type: 'pier', params })).toHaveLength(6);
});
