import { accountRoutes } from './features/accounts/routes.js';
import { readDescriptionRoute } from './features/ai/routes.js';
import { companyRoutes } from './features/company/routes.js';
import { getForecastRoute } from './features/forecast/routes.js';
import { getHealthRoute } from './features/health/routes.js';
import { jobRoutes } from './features/jobs/routes.js';
import { placeRoutes } from './features/places/routes.js';
import { getSeismicRoute } from './features/seismic/routes.js';
import { sessionRoutes } from './features/sessions/routes.js';
import { subscriptionRoutes } from './features/subscriptions/routes.js';
import type { Route } from './http/defineRoute.js';

/** The routes that the server mounts and openapi.json describes. */
export const routes: readonly Route[] = [
  getHealthRoute,
  ...sessionRoutes,
  ...accountRoutes,
  ...subscriptionRoutes,
  ...jobRoutes,
  ...companyRoutes,
  getForecastRoute,
  getSeismicRoute,
  ...placeRoutes,
  readDescriptionRoute,
];
