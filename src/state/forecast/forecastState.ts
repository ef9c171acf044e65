import { z } from 'zod';
import { zForecast, zJob } from '../../utils/api/generated/zod.gen';
import { FORMAT_VERSION } from '../persistence/storageFormat';

const cachedForecastSchema = z.object({
  siteKey: z.string(),
  forecast: zForecast,
  /** The device clock's reading when the reply arrived. */
  receivedAtMs: z.number(),
});

const cachedCategorySchema = z.object({
  siteKey: z.string(),
  /** Null if the site permanently has no category. */
  category: zJob.shape.seismicCategory,
});

/** Each list is ordered from the most to the least recently received. */
export const forecastStateSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  forecasts: z.array(cachedForecastSchema),
  seismicCategories: z.array(cachedCategorySchema),
});

export type CachedForecast = z.infer<typeof cachedForecastSchema>;
export type CachedCategory = z.infer<typeof cachedCategorySchema>;
export type ForecastState = z.infer<typeof forecastStateSchema>;

export type ForecastFailureReason = 'offline' | 'timeout' | 'unavailable';

export type ForecastRequest =
  | { status: 'pending'; requestId: string; isPaid: boolean }
  | { status: 'failed'; reason: ForecastFailureReason };

export interface ForecastStatusState {
  requestsBySiteKey: Record<string, ForecastRequest>;
  pendingSeismicSiteKeys: string[];
}
