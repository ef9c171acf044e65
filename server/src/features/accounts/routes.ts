import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.js';
import { convertToAccount } from './convertToAccount.js';
import { accountSchema } from './schemas.js';
import { deleteUser } from './userQueries.js';

const getAccountRoute = defineRoute({
  operationId: 'getAccount',
  method: 'get',
  path: '/account',
  access: 'user',
  request: {},
  response: { status: 200, description: 'The account of the token.', schema: accountSchema },
  errors: {},
  handleRequest: ({ user }, { clock }) => Promise.resolve(convertToAccount(user, clock.getNow())),
});

const deleteAccountRoute = defineRoute({
  operationId: 'deleteAccount',
  method: 'delete',
  path: '/account',
  access: 'user',
  request: {},
  response: { status: 204, description: 'The account and its data are deleted.', schema: z.void() },
  errors: {},
  handleRequest: ({ user }, dependencies) => deleteUser(user.id, dependencies),
});

export const accountRoutes: readonly Route[] = [getAccountRoute, deleteAccountRoute];
