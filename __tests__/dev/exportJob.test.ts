import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getCaseJob } from '../fixtures/caseJobs';
import { AWKWARD_NAMES } from '../utils/export/formatFixtures';

const JOB = getCaseJob('Alder St. ranch');

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'export-job-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function runExportJob(text: string) {
  const jobPath = path.join(directory, 'input.json');
  const outputDirectory = path.join(directory, 'output');
  writeFileSync(jobPath, text);
  const commandArguments = [
    '--import',
    'tsx',
    'dev/scripts/exportJob.ts',
    jobPath,
    outputDirectory,
  ];
  return {
    ...spawnSync(process.execPath, commandArguments, { encoding: 'utf8' }),
    outputDirectory,
  };
}

test('a job becomes five files', () => {
  const { outputDirectory } = runExportJob(JSON.stringify(JOB));
  expect(readdirSync(outputDirectory).sort()).toEqual([
    'job.json',
    'plan.dxf',
    'plan.pdf',
    'takeoff.csv',
    'takeoff.pdf',
  ]);
});

test('awkward job and element names stop neither PDF', () => {
  const name = AWKWARD_NAMES.join(' ');
  const elements = JOB.elements.map((element) => ({ ...element, name }));
  const { outputDirectory } = runExportJob(JSON.stringify({ ...JOB, name, elements }));
  const signatures = ['plan.pdf', 'takeoff.pdf'].map((fileName) =>
    readFileSync(path.join(outputDirectory, fileName), 'latin1').slice(0, 5),
  );
  expect(signatures).toEqual(['%PDF-', '%PDF-']);
});

test('a truncated file fails with its cause', () => {
  expect(runExportJob(JSON.stringify(JOB).slice(0, 100))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('cut off or damaged'),
  });
});
