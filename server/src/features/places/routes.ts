import { coordinatesQuerySchema } from '../../http/coordinatesQuerySchema.js';
import { defineRoute, type Route } from '../../http/defineRoute.js';
import { findNearestPlace } from './findNearestPlace.js';
import { nearestPlaceSchema, placeListSchema, placeSearchQuerySchema } from './schemas.js';
import { searchPlaces } from './searchPlaces.js';

const RATE_LIMIT_ERROR = 'rate_limited: too many place requests from this IP address.';

const searchPlacesRoute = defineRoute({
  operationId: 'searchPlaces',
  method: 'get',
  path: '/places',
  access: 'public',
  request: { query: placeSearchQuerySchema },
  response: {
    status: 200,
    description: 'The matching US towns or ZIP codes, best first.',
    schema: placeListSchema,
  },
  errors: { 429: RATE_LIMIT_ERROR },
  async handleRequest({ query, ipAddress }, { rateLimiters }) {
    await rateLimiters.places.countRequest(ipAddress);
    return { places: searchPlaces(query.query) };
  },
});

const getNearestPlaceRoute = defineRoute({
  operationId: 'getNearestPlace',
  method: 'get',
  path: '/places/nearest',
  access: 'public',
  request: { query: coordinatesQuerySchema },
  response: {
    status: 200,
    description: 'The nearest US town, or null if none is near.',
    schema: nearestPlaceSchema,
  },
  errors: { 429: RATE_LIMIT_ERROR },
  async handleRequest({ query, ipAddress }, { rateLimiters }) {
    await rateLimiters.places.countRequest(ipAddress);
    return { place: findNearestPlace(query.lat, query.lon) };
  },
});

export const placeRoutes: readonly Route[] = [searchPlacesRoute, getNearestPlaceRoute];
