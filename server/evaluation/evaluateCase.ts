import { READ_TIMEOUT_MS, type DescriptionReader } from '../src/features/ai/descriptionReader.js';
import type { EvaluationCase } from './labels.js';
import { scoreElements, type FieldScore } from './scoreElements.js';

export interface CaseResult {
  scores: FieldScore[];
  /** Set if the read failed, in which case every expected field is missed. */
  errorMessage: string | null;
  durationMs: number;
}

export async function evaluateCase(
  reader: Pick<DescriptionReader, 'extractElements'>,
  { description, expected }: EvaluationCase,
): Promise<CaseResult> {
  const startedAtMs = Date.now();
  const { elements, errorMessage } = await reader
    .extractElements(description, AbortSignal.timeout(READ_TIMEOUT_MS))
    .then(
      (elements) => ({ elements, errorMessage: null }),
      (error: unknown) => ({ elements: [], errorMessage: String(error) }),
    );
  return {
    scores: scoreElements(expected, elements),
    errorMessage,
    durationMs: Date.now() - startedAtMs,
  };
}

export function isExactMatch({ scores, errorMessage }: CaseResult): boolean {
  return errorMessage === null && scores.every(({ outcome }) => outcome === 'correct');
}
