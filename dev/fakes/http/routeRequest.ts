import { z } from 'zod';
import { zJob } from '../../../src/utils/api/generated/zod.gen';
import { createReadReply } from './aiRoutes';
import type { FakeBackend, FakeUser } from './fakeBackend';
import { createErrorReply, type FakeReply, NO_CONTENT } from './fakeReply';
import { applyJobMutation, listJobChanges } from './jobRoutes';
import { routeSiteRequest } from './siteRoutes';

export interface FakeRequest {
  /** The method and the path, as in "PUT /jobs". A job's id appears as "{id}". */
  route: string;
  token: string | null;
  /** The path, query and body parameters together. */
  parameters: Record<string, unknown>;
}

const PAID_ROUTES = [
  'PUT /jobs',
  'PUT /pricebook',
  'PUT /titleblock',
  'POST /media/logo',
  'DELETE /media/logo',
  'POST /ai/read',
];
const mutationSchema = z.object({ mutationId: z.string(), baseRevision: z.number() });

function routeUserRequest(backend: FakeBackend, user: FakeUser, request: FakeRequest): FakeReply {
  const { route, token, parameters } = request;
  const timeMs = backend.clock.getTimeMs();
  switch (route) {
    case 'POST /auth/refresh':
      return { status: 200, data: backend.createSession(user) };
    case 'DELETE /auth/session':
      backend.sessionsByToken.delete(token ?? '');
      return NO_CONTENT;
    case 'GET /account':
      return { status: 200, data: backend.getAccount(user) };
    case 'DELETE /account':
      user.isDeleted = true;
      return NO_CONTENT;
    case 'POST /subscription/trial':
      if (backend.trialEmails.has(user.email)) return createErrorReply(409, 'trial_used');
      return { status: 200, data: backend.setAccountState(user, 'trial') };
    case 'POST /subscription/purchase':
      if (parameters.receipt !== 'dev:pro') return createErrorReply(422, 'invalid_receipt');
      return { status: 200, data: backend.setAccountState(user, 'pro') };
    case 'POST /ai/read':
      return createReadReply(backend, user, parameters);
    case 'GET /jobs':
      return listJobChanges(user, Number(parameters.cursor ?? 0));
    case 'PUT /jobs': {
      const { data } = mutationSchema.extend({ job: zJob }).safeParse(parameters);
      if (!data) return createErrorReply(400, 'invalid_request');
      return applyJobMutation(user, { ...data, id: data.job.id }, timeMs);
    }
    case 'DELETE /jobs/{id}': {
      const mutation = mutationSchema.extend({ id: z.string() }).parse(parameters);
      return applyJobMutation(user, { ...mutation, job: null }, timeMs);
    }
    default:
      return user.company.routeRequest(route, parameters) ?? createErrorReply(404, 'not_found');
  }
}

export function routeRequest(backend: FakeBackend, request: FakeRequest): FakeReply {
  if (request.route === 'POST /auth/google') {
    const email = /^dev:(.+)$/.exec(String(request.parameters.idToken))?.[1];
    if (!email) return createErrorReply(401, 'unauthenticated');
    return { status: 200, data: backend.createSession(backend.findOrCreateUser(email)) };
  }
  const session = backend.sessionsByToken.get(request.token ?? '');
  const nowMs = backend.clock.getTimeMs();
  const user = session && session.expiresAtMs > nowMs ? session.user : null;
  const isPaid = !!user && !user.isDeleted && backend.getAccount(user).tier !== 'free';
  const siteReply = routeSiteRequest(request.route, request.parameters, { nowMs, isPaid });
  if (siteReply) return siteReply;
  if (!user) return createErrorReply(401, 'unauthenticated');
  if (user.isDeleted) return createErrorReply(401, 'account_deleted');
  if (!isPaid && PAID_ROUTES.includes(request.route))
    return createErrorReply(403, 'subscription_required');
  return routeUserRequest(backend, user, request);
}
