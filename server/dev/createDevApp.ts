import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/createApp.js';
import type { Dependencies } from '../src/dependencies.js';
import { createAiOutcomeControl } from './createAiOutcomeControl.js';
import { setAccountStateRoute } from './setAccountStateRoute.js';

/** The browser preview runs on a loopback port, which end-to-end tests choose at random. */
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The release app, plus the `/dev` routes and CORS for the browser preview. */
export function createDevApp(dependencies: Dependencies): Express {
  const { setOutcomeRoute, applyOutcome } = createAiOutcomeControl(dependencies);
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN_PATTERN }));
  app.post('/ai/read', applyOutcome);
  app.use(createApp(dependencies, [setAccountStateRoute, setOutcomeRoute]));
  return app;
}
