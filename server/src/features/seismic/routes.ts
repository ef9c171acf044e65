import { coordinatesQuerySchema } from '../../http/coordinatesQuerySchema.js';
import { defineRoute } from '../../http/defineRoute.js';
import { PROVIDER_ERRORS } from '../providerCache/providerErrors.js';
import { seismicSchema } from './schemas.js';

export const getSeismicRoute = defineRoute({
  operationId: 'getSeismic',
  method: 'get',
  path: '/seismic',
  access: 'public',
  request: { query: coordinatesQuerySchema },
  response: {
    status: 200,
    description: 'The ASCE 7-22 seismic design category for risk category II, default site class.',
    schema: seismicSchema,
  },
  errors: PROVIDER_ERRORS,
  async handleRequest({ query, ipAddress }, { caches }) {
    const { value } = await caches.seismic.getEntry(query, ipAddress);
    return value;
  },
});
