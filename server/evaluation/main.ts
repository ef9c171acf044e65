import { DEV_ENVIRONMENT } from '../dev/devEnvironment.js';
import { parseConfig } from '../src/config.js';
import { createProviders } from '../src/providers/createProviders.js';
import { FOUNDATION_CASES } from './cases/foundationCases.js';
import { JOB_CASES } from './cases/jobCases.js';
import { PIER_CASES } from './cases/pierCases.js';
import { SLAB_CASES } from './cases/slabCases.js';
import { STEPS_CASES } from './cases/stepsCases.js';
import { evaluateCase, isExactMatch, type CaseResult } from './evaluateCase.js';
import { countOutcomesByField } from './scoreElements.js';

const CASES = [...SLAB_CASES, ...FOUNDATION_CASES, ...STEPS_CASES, ...PIER_CASES, ...JOB_CASES];

function printCaseResult(description: string, result: CaseResult): void {
  console.log(`${isExactMatch(result) ? 'PASS' : 'FAIL'} (${result.durationMs} ms) ${description}`);
  if (result.errorMessage !== null) {
    console.log(`  ${result.errorMessage}`);
    return;
  }
  for (const { path, outcome, expected = null, actual = null } of result.scores) {
    if (outcome !== 'correct') {
      console.log(
        `  ${outcome} ${path}: expected ${JSON.stringify(expected)}, actual ${JSON.stringify(actual)}`,
      );
    }
  }
}

function printSummary(results: CaseResult[]): void {
  const scores = results.flatMap((result) => result.scores);
  const correctCount = scores.filter(({ outcome }) => outcome === 'correct').length;
  console.table(countOutcomesByField(scores));
  console.log(`Correct fields: ${correctCount} of ${scores.length}`);
  console.log(`Exact descriptions: ${results.filter(isExactMatch).length} of ${results.length}`);
  console.log(`Longest read: ${Math.max(...results.map(({ durationMs }) => durationMs))} ms`);
}

const config = parseConfig({ ...DEV_ENVIRONMENT, ...process.env });
const { descriptionReader } = createProviders(config);
if (!descriptionReader) {
  console.error('OPENAI_API_KEY is not set.');
  process.exit(1);
}

console.log(`Model: ${config.openAiExtractionModel}`);
const results: CaseResult[] = [];
for (const evaluationCase of CASES) {
  const result = await evaluateCase(descriptionReader, evaluationCase);
  printCaseResult(evaluationCase.description, result);
  results.push(result);
}
printSummary(results);
process.exitCode = results.some(({ errorMessage }) => errorMessage !== null) ? 1 : 0;
