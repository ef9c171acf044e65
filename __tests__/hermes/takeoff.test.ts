/** @jest-environment node */
import { beforeAll, expect, it } from '@jest/globals';
import { runOnHermes } from '../../dev/scripts/runOnHermes';
import { calculateTakeoff } from '../../src/utils/takeoff/calculateTakeoff';
import { jobs } from './jobs';

const BUNDLE_TIMEOUT_MS = 120_000;

let hermesTakeoffs: unknown[];

/** The two engines' trigonometric functions differ in the last digits. */
function parseRounded(json: string) {
  return JSON.parse(json, (_key, value) =>
    typeof value === 'number' ? Number(value.toFixed(6)) : value,
  );
}

beforeAll(() => {
  const entrySource = `
    import { calculateTakeoff } from '../../src/utils/takeoff/calculateTakeoff';
    import { jobs } from './jobs';
    print(JSON.stringify(jobs.map((job) => calculateTakeoff(job))));
  `;
  const output = runOnHermes({ name: 'takeoffCases', entrySource, resolveDirectory: __dirname });
  hermesTakeoffs = parseRounded(output);
}, BUNDLE_TIMEOUT_MS);

it.each(jobs.map((job, index) => ({ name: job.name, job, index })))(
  'Hermes calculates "$name" as Node does',
  ({ job, index }) => {
    const expected = parseRounded(JSON.stringify(calculateTakeoff(job)));
    expect(hermesTakeoffs[index]).toEqual(expected);
  },
);
