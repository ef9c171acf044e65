import type { Job } from '../../../../src/utils/api/generated/types.gen';
import type { Drawing, Layer } from '../../../../src/utils/drawing/drawing';
import {
  createSegmentBox,
  createTextBox,
  doBoxesOverlap,
} from '../../../../src/utils/drawing/orientedBox';
import { drawElementPlan } from '../../../../src/utils/drawing/sheet/drawElementPlan';
import { calculateTakeoff } from '../../../../src/utils/takeoff/calculateTakeoff';
import { CASE_JOBS, getCaseJob } from '../../../fixtures/caseJobs';
import { createJobWith, createRectangleSlab } from '../../../fixtures/elements';
import { createContext, listLayerEntities, listTextEntities, listTexts } from '../drawingFixtures';
import { LONG_WALL_JOB, RANCH_JOB } from './sheetFixtures';

function drawFirstElement(job: Job): Drawing {
  const [element] = job.elements;
  if (!element) throw new Error(`Job "${job.name}" has no elements.`);
  return drawElementPlan(element, job, createContext());
}

function countCircles(drawing: Drawing, layer: Layer): number {
  return listLayerEntities(drawing, layer).filter(({ type }) => type === 'circle').length;
}

test('dimensions every run of a foundation with pops, and its overall size', () => {
  expect(
    listTexts(drawFirstElement(RANCH_JOB), 'dimension')
      .map((text) => parseInt(text, 10))
      .sort((first, second) => first - second),
  ).toEqual([2, 2, 4, 4, 6, 10, 15, 15, 17, 17, 28, 28, 30, 40]);
});

test('dimensions a 4 ft pop on a 200 ft wall', () => {
  expect(listTexts(drawFirstElement(LONG_WALL_JOB), 'dimension')).toEqual(
    expect.arrayContaining(['200\'-0"', '60\'-0"', '4\'-0"', '2\'-0"', '136\'-0"']),
  );
});

test('labels the size of a cutout', () => {
  const drawing = drawFirstElement(getCaseJob('Pool deck with a cutout'));
  expect(listTexts(drawing, 'note')).toContain('32\'-0" × 16\'-0" opening');
});

test.each([
  [30, 20],
  [20, 30],
])('keeps the diagonal label of a %i × %i ft slab clear of the saw cuts', (lengthFt, widthFt) => {
  const drawing = drawFirstElement(createJobWith([createRectangleSlab(lengthFt, widthFt)]));
  const sawCutBoxes = listLayerEntities(drawing, 'joint')
    .flatMap((entity) => (entity.type === 'lineSet' ? entity.lines : []))
    .map((line) => createSegmentBox(line, 0));
  const crossingCounts = listTextEntities(drawing)
    .filter(({ layer }) => layer === 'diagonal')
    .map((label) => createTextBox(label, drawing.frame.pointsPerFoot))
    .map((labelBox) => sawCutBoxes.filter((box) => doBoxesOverlap(box, labelBox)).length);
  expect(crossingCounts).toEqual([0]);
});

test('draws every counted bolt', () => {
  expect(CASE_JOBS.map((job) => countCircles(drawFirstElement(job), 'bolt'))).toEqual(
    CASE_JOBS.map((job) => calculateTakeoff(job).elements[0]?.boltCount),
  );
});

test('draws every counted upright', () => {
  const jobs = CASE_JOBS.filter(({ elements }) => elements[0]?.type === 'foundation');
  expect(jobs.map((job) => countCircles(drawFirstElement(job), 'bar'))).toEqual(
    jobs.map(
      (job) =>
        calculateTakeoff(job).elements[0]?.barGroups.find(({ role }) => role === 'upright')
          ?.barCount ?? 0,
    ),
  );
});

test('draws no dashed wall on a footing without a wall', () => {
  const drawing = drawFirstElement(getCaseJob('Trench footing only'));
  expect(listLayerEntities(drawing, 'hidden')).toEqual([]);
});

test('draws a footing without a wall from the dimensioned line', () => {
  const drawing = drawFirstElement(getCaseJob('Trench footing only'));
  const outline = [0, 0, 16 / 12, 16 / 12].map((y) => ({ y: expect.closeTo(y) }));
  expect(listLayerEntities(drawing, 'outline')).toMatchObject([{ contour: { outline } }]);
});
