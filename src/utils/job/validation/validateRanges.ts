import type * as z from 'zod';

import type { ValidationIssue } from './validationIssue';

function convertSchemaIssue(issue: z.core.$ZodIssue): ValidationIssue {
  const path = issue.path.filter((key) => typeof key !== 'symbol');
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return { code: issue.origin === 'array' ? 'tooManyEntries' : 'tooLarge', path, limit };
  }
  if (issue.code !== 'too_small') {
    return { code: 'invalidValue', path };
  }
  const limit = Number(issue.minimum);
  if (issue.origin !== 'array') {
    return { code: 'tooSmall', path, limit, isInclusive: issue.inclusive === true };
  }
  return path[path.length - 1] === 'outline'
    ? { code: 'tooFewPoints', path }
    : { code: 'tooFewEntries', path, limit };
}

/** Checks `params` against the ranges of a schema that is generated from the server's API. */
export function validateRanges(schema: z.ZodType, params: unknown): ValidationIssue[] {
  return schema.safeParse(params).error?.issues.map(convertSchemaIssue) ?? [];
}
