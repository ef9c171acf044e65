import { z } from 'zod';

export const seismicCategorySchema = z.enum(['A', 'B', 'C', 'D', 'E', 'F']);

export const seismicSchema = z.object({ category: seismicCategorySchema.nullable() }).meta({
  id: 'Seismic',
  description: 'A null category is permanent: USGS has none for the site.',
});

export type SeismicCategory = z.infer<typeof seismicCategorySchema>;
export type Seismic = z.infer<typeof seismicSchema>;
