import { z } from 'zod';
import { zPourNumber } from '../../utils/api/generated/zod.gen';
import { FORMAT_VERSION } from '../persistence/storageFormat';

/** A route that a restart reopens. Other routes and other params are not stored. */
export const restorableRouteSchema = z.union([
  z.object({
    name: z.enum(['JobEditor', 'JobDetails', 'Results', 'CutList', 'Describe', 'DescribeReview']),
    params: z.object({ jobId: z.string() }),
  }),
  z.object({
    name: z.literal('Pour'),
    params: z.object({ jobId: z.string(), pourNumber: zPourNumber }),
  }),
  z.object({
    name: z.literal('ElementEditor'),
    params: z.object({ elementId: z.string(), isShortcut: z.boolean() }),
  }),
]);

export type RestorableRoute = z.infer<typeof restorableRouteSchema>;

export const navigationStateSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** The stack above the tabs, bottom first. */
  routes: z.array(restorableRouteSchema),
});

export type NavigationState = z.infer<typeof navigationStateSchema>;
