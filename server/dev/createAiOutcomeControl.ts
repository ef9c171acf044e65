import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../src/dependencies.js';
import { createAuthenticator } from '../src/features/sessions/createAuthenticator.js';
import { defineRoute, type Route } from '../src/http/defineRoute.js';
import {
  aiOutcomeSchema,
  aiOutcomeStorage,
  type AiOutcome,
} from './createFakeDescriptionReader.js';

interface AiOutcomeControl {
  setOutcomeRoute: Route;
  /** Passes the caller's outcome to the fake reader. It must precede `POST /ai/read`. */
  applyOutcome: RequestHandler;
}

/** Outcomes are per user, so parallel end-to-end tests can share a server. */
export function createAiOutcomeControl(dependencies: Dependencies): AiOutcomeControl {
  const outcomeByUserId = new Map<string, AiOutcome>();
  const authenticate = createAuthenticator(dependencies);
  return {
    setOutcomeRoute: defineRoute({
      operationId: 'setAiOutcome',
      method: 'post',
      path: '/dev/ai',
      access: 'user',
      request: { body: z.object({ outcome: aiOutcomeSchema }) },
      response: { status: 204, description: 'Later reads have that outcome.', schema: z.void() },
      errors: {},
      handleRequest({ user, body }) {
        outcomeByUserId.set(user.id, body.outcome);
        return Promise.resolve();
      },
    }),
    async applyOutcome(request, _response, next) {
      // The route itself reports an authentication failure.
      const caller = await authenticate(request.headers.authorization).catch(() => undefined);
      aiOutcomeStorage.run(caller && outcomeByUserId.get(caller.user.id), next);
    },
  };
}
