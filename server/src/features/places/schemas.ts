import { z } from 'zod';
import { createNullableSchema } from '../jobs/schemas/scalars.js';

const MAX_QUERY_LENGTH = 200;

const placeSchema = z
  .object({
    label: z.string().meta({ example: 'Boise, ID' }),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
  })
  .meta({ id: 'Place' });

export type Place = z.infer<typeof placeSchema>;

export const placeSearchQuerySchema = z.object({
  query: z.string().min(1).max(MAX_QUERY_LENGTH),
});

export const placeListSchema = z.object({ places: z.array(placeSchema) }).meta({ id: 'PlaceList' });

export const nearestPlaceSchema = z
  .object({ place: createNullableSchema(placeSchema) })
  .meta({ id: 'NearestPlace' });
