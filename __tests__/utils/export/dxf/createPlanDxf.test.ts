import DxfParser, { type IDxf, type IPolylineEntity, type ITextEntity } from 'dxf-parser';
import type { Job } from '../../../../src/utils/api/generated/types.gen';
import { createPlanDxf } from '../../../../src/utils/export/dxf/createPlanDxf';
import type { UnitSystem } from '../../../../src/utils/units/unitSystem';
import { CASE_JOBS, getCaseJob } from '../../../fixtures/caseJobs';
import { createJobWith, createRectangleSlab } from '../../../fixtures/elements';
import { createExportContext } from '../formatFixtures';

const JOB = createJobWith([createRectangleSlab(30, 20)]);

function parsePlan(job: Job, company = '', unitSystem?: UnitSystem): IDxf {
  const dxf = new DxfParser().parseSync(
    createPlanDxf(job, company, createExportContext(unitSystem)),
  );
  if (!dxf) throw new Error(`dxf-parser cannot read the plan of "${job.name}".`);
  return dxf;
}

function listOutlines({ entities }: IDxf): IPolylineEntity[] {
  return entities.filter(
    (entity): entity is IPolylineEntity => entity.type === 'POLYLINE' && entity.layer === 'OUTLINE',
  );
}

function listConcreteLayers({ entities }: IDxf): string[] {
  return entities
    .filter(({ type, layer }) => type === 'POLYLINE' && layer !== 'REBAR')
    .map(({ layer }) => layer);
}

function listTexts({ entities }: IDxf): string[] {
  return entities
    .filter((entity): entity is ITextEntity => entity.type === 'TEXT')
    .map(({ text }) => text);
}

test('the header declares R12 and feet', () => {
  expect(parsePlan(JOB).header).toMatchObject({ $ACADVER: 'AC1009', $INSUNITS: 2 });
});

test('the caption states the units', () => {
  expect(listTexts(parsePlan(JOB))).toContain('Full size: 1 unit = 1 ft');
});

test.each(['imperial', 'metric'] as const)('a 30 ft edge is 30 units in %s', (unitSystem) => {
  expect(listOutlines(parsePlan(JOB, '', unitSystem))).toMatchObject([
    {
      shape: true,
      vertices: [
        { x: 0, y: 0 },
        { x: 30, y: 0 },
        { x: 30, y: 20 },
        { x: 0, y: 20 },
      ],
    },
  ]);
});

test('a circle is four quarter arcs', () => {
  const [outline] = listOutlines(parsePlan(getCaseJob('Circle')));
  expect(outline?.vertices.map(({ bulge }) => bulge)).toEqual(
    Array(4).fill(expect.closeTo(0.414214, 5)),
  );
});

test('walls, footings, rebar, bolts and dimensions have their own layers', () => {
  const layers = parsePlan(getCaseJob('Alder St. ranch')).entities.map(({ layer }) => layer);
  expect(layers).toEqual(
    expect.arrayContaining(['OUTLINE', 'WALLS', 'FOOTINGS', 'REBAR', 'BOLTS', 'DIMENSIONS']),
  );
});

test('each face of a wall and of its footing is written once', () => {
  const layers = listConcreteLayers(parsePlan(getCaseJob('Foundation 40 x 28')));
  expect(layers).toEqual(['FOOTINGS', 'FOOTINGS', 'WALLS', 'WALLS']);
});

test('a footing without a wall is one polyline on FOOTINGS', () => {
  expect(listConcreteLayers(parsePlan(getCaseJob('Trench footing only')))).toEqual(['FOOTINGS']);
});

test.each(CASE_JOBS)('"$name" uses exactly the layers that it declares', (job) => {
  const { entities, tables } = parsePlan(job);
  expect(new Set(entities.map(({ layer }) => layer))).toEqual(
    new Set(Object.keys(tables.layer.layers)),
  );
});

test('a job without elements is a valid file', () => {
  expect(parsePlan(createJobWith([])).entities).toEqual([]);
});

test.each([
  ['The "big" one', 'The "big" one'],
  ['Smith, John', 'Smith, John'],
  ['Line one\nLine two', 'Line one Line two'],
  ['=1+1', '=1+1'],
  ['%%c', '%%037%%037c'],
  ['../', '../'],
  ['Peña', 'Pe\\U+00F1a'],
  ['Patio 🚧', 'Patio ?'],
])('the job and company name %j is the text %j', (name, expected) => {
  const texts = listTexts(parsePlan({ ...JOB, name }, name));
  expect(texts.filter((text) => text === expected)).toHaveLength(2);
});
