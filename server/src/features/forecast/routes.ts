import { coordinatesQuerySchema } from '../../http/coordinatesQuerySchema.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createProviderError, PROVIDER_ERRORS } from '../providerCache/providerErrors.js';
import { getEffectiveTier } from '../subscriptions/tier.js';
import { forecastSchema } from './schemas.js';
import { selectForecast } from './selectForecast.js';

export const getForecastRoute = defineRoute({
  operationId: 'getForecast',
  method: 'get',
  path: '/forecast',
  access: 'optionalUser',
  request: { query: coordinatesQuerySchema },
  response: {
    status: 200,
    description: 'Up to 16 days from today for a paid account, and today for any other caller.',
    schema: forecastSchema,
  },
  errors: PROVIDER_ERRORS,
  async handleRequest({ query, ipAddress, user }, { caches, clock }) {
    const entry = await caches.forecast.getEntry(query, ipAddress);
    const now = clock.getNow();
    const isPaid = user !== undefined && getEffectiveTier(user, now) !== 'free';
    const forecast = selectForecast(entry, now, isPaid);
    if (forecast.days.length === 0) {
      throw createProviderError('forecast');
    }
    return forecast;
  },
});
