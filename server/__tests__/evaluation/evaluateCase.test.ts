import { expect, it } from 'vitest';
import { evaluateCase, isExactMatch } from '../../evaluation/evaluateCase.js';

const EMPTY_CASE = { description: 'Call Dave.', expected: [] };

it('accepts an empty result when no element is expected', async () => {
  const result = await evaluateCase({ extractElements: () => Promise.resolve([]) }, EMPTY_CASE);
  expect(isExactMatch(result)).toBe(true);
});

it('does not accept a failed read when no element is expected', async () => {
  const reader = { extractElements: () => Promise.reject(new Error('429')) };
  expect(isExactMatch(await evaluateCase(reader, EMPTY_CASE))).toBe(false);
});
