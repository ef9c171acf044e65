import { orientSlab } from '../../../../src/utils/job/validation/orientSlab';
import { createPolygonSlab, createRectangleSlab, parsePoints } from '../../../fixtures/elements';

const CLOCKWISE = '0,0 0,10 20,10 20,0';

test('keeps a counter-clockwise slab', () => {
  const { params } = createRectangleSlab(20, 10, { unformedEdgeIndexes: [1] });
  expect(orientSlab(params)).toEqual(params);
});

test('reverses a clockwise outline from the same first point', () => {
  expect(orientSlab(createPolygonSlab(CLOCKWISE).params).outline).toEqual(
    parsePoints('0,0 20,0 20,10 0,10'),
  );
});

test('keeps each setting on its edge', () => {
  const { params } = createPolygonSlab(CLOCKWISE, {
    arcs: [{ edgeIndex: 0, bulge: 0.5 }],
    thickEdges: [{ edgeIndex: 1, widthIn: 12, depthIn: 12 }],
    unformedEdgeIndexes: [3],
  });
  expect(orientSlab(params)).toMatchObject({
    arcs: [{ edgeIndex: 3, bulge: 0.5 }],
    thickEdges: [{ edgeIndex: 2 }],
    unformedEdgeIndexes: [0],
  });
});

test('reverses a clockwise cutout', () => {
  const cutouts = [{ outline: parsePoints('1,1 1,2 2,1'), arcs: [] }];
  expect(orientSlab(createRectangleSlab(20, 10, { cutouts }).params).cutouts[0]?.outline).toEqual(
    parsePoints('1,1 2,1 1,2'),
  );
});

test('drops an arc of zero height', () => {
  const { params } = createRectangleSlab(20, 10, { arcs: [{ edgeIndex: 0, bulge: 0 }] });
  expect(orientSlab(params).arcs).toEqual([]);
});
