import { getHealthRoute } from './features/health/routes.js';
import type { Route } from './http/defineRoute.js';

/** The routes that the server mounts and openapi.json describes. */
export const routes: readonly Route[] = [getHealthRoute];
