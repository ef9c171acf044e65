import type { IssuePath, ValidationIssue } from './validationIssue';

/** An inclusive lower limit that the field's own schema does not express. */
export function validateMinimum(value: number, limit: number, path: IssuePath): ValidationIssue[] {
  return value < limit ? [{ code: 'tooSmall', path, limit, isInclusive: true }] : [];
}
