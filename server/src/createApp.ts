import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { createRouter } from './http/createRouter.js';
import type { Route } from './http/defineRoute.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies, extraRoutes: readonly Route[] = []): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  // The app sends no conditional requests, so hashing each response has no benefit.
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(createRouter([...routes, ...extraRoutes], dependencies));
  return app;
}
