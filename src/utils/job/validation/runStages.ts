import type { ValidationIssue } from './validationIssue';

/** Returns the issues of the first stage that has any, so each stage may rely on those before it. */
export function runStages(...stages: (() => ValidationIssue[])[]): ValidationIssue[] {
  for (const runStage of stages) {
    const issues = runStage();
    if (issues.length > 0) {
      return issues;
    }
  }
  return [];
}
