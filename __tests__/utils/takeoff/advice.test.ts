import { listElementAdvice } from '../../../src/utils/takeoff/advice';
import {
  createFoundation,
  createPolygonSlab,
  createRectangleSlab,
  createSteps,
} from '../../fixtures/elements';

test('has no advice for steps at the limits', () => {
  expect(listElementAdvice(createSteps({ riserHeightIn: 7.75, treadDepthIn: 10 }))).toEqual([]);
});

test('remarks on a riser over 7¾ in', () => {
  expect(listElementAdvice(createSteps({ riserHeightIn: 8 }))).toEqual([
    { code: 'riserTooHigh', path: ['flights', 0, 'riserHeightIn'], limitIn: 7.75 },
  ]);
});

test('remarks on a tread under 10 in', () => {
  expect(listElementAdvice(createSteps({ treadDepthIn: 9 }))).toMatchObject([
    { code: 'treadTooShallow' },
  ]);
});

test('remarks on bolts over 6 ft apart', () => {
  expect(listElementAdvice(createFoundation({ boltSpacingIn: 73 }))).toMatchObject([
    { code: 'boltsTooFarApart' },
  ]);
});

test('remarks on a narrow arm that lies between two bars', () => {
  const outline = '0,0 10,0 10,3.5 20,3.5 20,4.25 10,4.25 10,9.5 0,9.5';
  expect(listElementAdvice(createPolygonSlab(outline, { barSize: '#4' }))).toMatchObject([
    { code: 'narrowPartWithoutBar' },
  ]);
});

test('has no advice for a narrow strip with bars along it', () => {
  expect(listElementAdvice(createRectangleSlab(20, 1, { barSize: '#4' }))).toEqual([]);
});

test('has no advice for the tips of a triangle', () => {
  expect(listElementAdvice(createPolygonSlab('0,0 20,0 0,15', { barSize: '#4' }))).toEqual([]);
});
