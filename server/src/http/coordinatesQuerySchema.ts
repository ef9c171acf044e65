import { z } from 'zod';

/** Unlike `z.coerce.number()`, rejects an empty parameter instead of reading it as 0. */
function createDegreesSchema(limitDeg: number): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    z.number().min(-limitDeg).max(limitDeg),
  );
}

export const coordinatesQuerySchema = z.object({
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
});
