import type { Job } from '../../../../src/utils/api/generated/types.gen';
import { describeImportFailure } from '../../../../src/utils/export/json/importFailure';
import { importJob } from '../../../../src/utils/export/json/importJob';
import { writeJobJson } from '../../../../src/utils/export/json/writeJobJson';
import { getPourDetails } from '../../../../src/utils/job/pours';
import { calculateTakeoff } from '../../../../src/utils/takeoff/calculateTakeoff';
import { CASE_JOBS } from '../../../fixtures/caseJobs';
import {
  createJobWith,
  createPolygonSlab,
  createRectangleSlab,
  parsePoints,
} from '../../../fixtures/elements';
import exportV1 from '../../../fixtures/jobExportV1.json';
import { AWKWARD_NAMES, t } from '../formatFixtures';

const SLAB = createRectangleSlab(30, 20);
const JOB = createJobWith([SLAB]);

function importValidJob(text: string): Job {
  let idCount = 0;
  const result = importJob(text, () => `id-${(idCount += 1)}`);
  if (result.status === 'failed') throw new Error(`Import failed: ${JSON.stringify(result)}`);
  return result.job;
}

function getFailureMessage(text: string): string {
  const result = importJob(text, () => 'id');
  if (result.status === 'imported') throw new Error('Expected the import to fail.');
  return describeImportFailure(result, t);
}

function calculateQuantities(job: Job) {
  const elements = job.elements.map((element, index) => ({ ...element, id: String(index) }));
  return calculateTakeoff({ ...job, elements });
}

describe('a valid file', () => {
  test.each(CASE_JOBS)('"$name" has identical quantities after export and import', (job) => {
    const importedJob = importValidJob(writeJobJson(job));
    expect(calculateQuantities(importedJob)).toEqual(calculateQuantities(job));
  });

  test('a committed version 1 export opens', () => {
    const job = importValidJob(JSON.stringify(exportV1));
    expect(job).toMatchObject({ name: 'Alder St. ranch', customerName: 'José Peña' });
    expect(calculateTakeoff(job).orderedYd).toBe(27);
  });

  test('a bare job document opens', () => {
    expect(importValidJob(JSON.stringify(JOB)).name).toBe('Alder St.');
  });

  test('a byte order mark is ignored', () => {
    expect(importValidJob(`\uFEFF${writeJobJson(JOB)}`).name).toBe('Alder St.');
  });

  test('the job and its elements get new IDs', () => {
    const job = importValidJob(writeJobJson(createJobWith([SLAB, SLAB])));
    expect([job.id, ...job.elements.map(({ id }) => id)]).toEqual(['id-1', 'id-2', 'id-3']);
  });

  test('a clockwise outline is stored counter-clockwise', () => {
    const slab = { ...SLAB, params: { ...SLAB.params, outline: parsePoints('0,0 0,9 9,9 9,0') } };
    expect(importValidJob(writeJobJson(createJobWith([slab]))).elements).toMatchObject([
      { params: { outline: parsePoints('0,0 9,0 9,9 0,9') } },
    ]);
  });

  test.each(AWKWARD_NAMES)('the name %j is unchanged', (name) => {
    expect(importValidJob(writeJobJson({ ...JOB, name })).name).toBe(name);
  });
});

describe('a rejected file', () => {
  test.each(['Section,Item\r\n', '%PDF-1.7', '[]', 'null', '{"name":"package"}'])(
    '%j is not a job file',
    (text) => {
      expect(getFailureMessage(text)).toContain('isn’t a Quarteryard job file');
    },
  );

  test('a blank file is empty', () => {
    expect(getFailureMessage('\n')).toContain('is empty');
  });

  test.each([1, 100, -2])('an export that ends at index %i is cut off', (endIndex) => {
    expect(getFailureMessage(writeJobJson(JOB).slice(0, endIndex))).toContain('cut off');
  });

  test('the size limit counts bytes, not characters', () => {
    expect(getFailureMessage('ñ'.repeat(1024 * 1024 + 1))).toContain('over 2 MB');
  });

  test.each([
    ['export', { ...exportV1, formatVersion: 2 }],
    ['job in an export', { ...exportV1, job: { formatVersion: 2 } }],
    ['job document', { ...JOB, formatVersion: 2 }],
  ])('a newer %s asks for an update', (_description, document) => {
    expect(getFailureMessage(JSON.stringify(document))).toContain('Update the app');
  });

  test('an export without a job names the missing value', () => {
    expect(getFailureMessage(JSON.stringify({ ...exportV1, job: undefined }))).toContain('(job)');
  });

  test('a value out of range is named by its path', () => {
    const slab = { ...SLAB, params: { ...SLAB.params, thicknessIn: 0 } };
    expect(getFailureMessage(writeJobJson(createJobWith([slab])))).toContain(
      '(elements.0.params.thicknessIn)',
    );
  });

  test('a longitude without a latitude names the missing field', () => {
    expect(getFailureMessage(writeJobJson({ ...JOB, lat: null, lon: -116.2 }))).toContain('(lat)');
  });

  test('a latitude without a longitude names the missing field', () => {
    expect(getFailureMessage(writeJobJson({ ...JOB, lat: 43.6, lon: null }))).toContain('(lon)');
  });

  test('a pour that is listed twice is named by its path', () => {
    const pours = [getPourDetails([], 1), getPourDetails([], 1)];
    expect(getFailureMessage(writeJobJson({ ...JOB, pours }))).toContain('(pours.1.pourNumber)');
  });

  test('an outline that crosses itself names its element', () => {
    const slab = { ...createPolygonSlab('0,0 10,10 10,0 0,12'), name: 'Patio' };
    expect(getFailureMessage(writeJobJson(createJobWith([slab])))).toMatch(/“Patio”.*\(outline\)/);
  });

  test('101 elements exceed the element limit', () => {
    const job = createJobWith(Array.from({ length: 101 }, () => SLAB));
    expect(getFailureMessage(writeJobJson(job))).toContain('more than 100 elements');
  });

  test('valid elements can together exceed the bar limit', () => {
    const slab = createRectangleSlab(200, 200, {
      barSize: '#4',
      barSpacingXIn: 6,
      barSpacingYIn: 6,
    });
    const job = createJobWith(Array.from({ length: 100 }, () => slab));
    expect(getFailureMessage(writeJobJson(job))).toMatch(/more than [\d,]+ bars/);
  });
});
