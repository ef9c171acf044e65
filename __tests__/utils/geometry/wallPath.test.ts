import { traceTraverse } from '../../../src/utils/geometry/traverse';
import { listWallRuns, type WallSegment } from '../../../src/utils/geometry/wallPath';
import { convertNmToFeet } from '../../../src/utils/units/nanometers';
import { createSegment, parsePoints } from '../../fixtures/elements';

function listClosedRunLengthsFt(segments: WallSegment[]): number[] {
  return listWallRuns({ segments, isClosed: true }).map((run) => convertNmToFeet(run.lengthNm));
}

test('a traverse of right angles is exact', () => {
  const legs = [createSegment(4, 90), createSegment(3, -90), createSegment(2, 0)];
  expect(traceTraverse(legs)).toEqual(parsePoints('0,0 4,0 4,3 6,3'));
});

test.each([
  ['out', '3,0 3,-2 7,-2 7,0 10,0'],
  ['in', '3,0 3,2 7,2 7,0 10,0'],
] as const)('a pop %s has the corners %s', (type, expectedPoints) => {
  const segments = [createSegment(10, 0, [{ type, offsetFt: 3, widthFt: 4, depthFt: 2 }])];
  const runs = listWallRuns({ segments, isClosed: false });
  expect(runs.map((run) => run.end)).toEqual(parsePoints(expectedPoints));
});

test('a path that starts within a wall joins its first and last runs', () => {
  const segments = [4, 8, 10, 8, 6].map((lengthFt) => createSegment(lengthFt));
  expect(listClosedRunLengthsFt(segments)).toEqual([10, 8, 10, 8]);
});

test('the last run absorbs the closing gap', () => {
  const segments = [10, 8, 10, 7.95].map((lengthFt) => createSegment(lengthFt));
  expect(listClosedRunLengthsFt(segments)).toEqual([10, 8, 10, 8]);
});

test('the runs of a hexagon keep their lengths', () => {
  const segments = Array<WallSegment>(6).fill(createSegment(8, 60));
  expect(listClosedRunLengthsFt(segments)).toEqual([8, 8, 8, 8, 8, 8]);
});
