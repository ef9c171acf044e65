import { z } from 'zod';

/** Excludes U+0000 and unpaired surrogates, which PostgreSQL cannot store in text or jsonb. */
const STORABLE_TEXT_PATTERN = /^[^\0\p{Surrogate}]*$/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string()
      .max(maxLength)
      .regex(STORABLE_TEXT_PATTERN)
      // Without this override, zod-to-openapi appends the `u` flag to the pattern's text.
      .meta({ pattern: STORABLE_TEXT_PATTERN.source })
  );
}
