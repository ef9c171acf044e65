import { z } from 'zod';

export const apiErrorSchema = z
  .object({
    code: z.string().meta({ description: 'A stable snake_case identifier for clients to match.' }),
    message: z.string().meta({ description: 'For developers; the app words its own messages.' }),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ApiError' });

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** An expected failure. The error handler sends `status` and `body` to the client unchanged. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ApiErrorBody,
    options?: ErrorOptions,
  ) {
    super(body.message, options);
  }
}
