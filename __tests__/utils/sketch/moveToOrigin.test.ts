import { expect, it } from '@jest/globals';
import { moveToOrigin } from '../../../src/utils/sketch/moveToOrigin';
import { parsePoints } from '../../fixtures/elements';

it('translates the first corner to the origin', () => {
  const { outline } = moveToOrigin({ outline: parsePoints('2,3 12,3 12,9'), arcs: [] });
  expect(outline).toEqual(parsePoints('0,0 10,0 10,6'));
});
