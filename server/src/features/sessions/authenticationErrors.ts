import { ApiError } from '../../http/apiError.js';

export function createUnauthenticatedError(message: string): ApiError {
  return new ApiError(401, { code: 'unauthenticated', message });
}

export function createAccountDeletedError(): ApiError {
  return new ApiError(401, { code: 'account_deleted', message: 'The account is deleted.' });
}
