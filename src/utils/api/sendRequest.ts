import { type AxiosInstance, type AxiosRequestConfig, AxiosError, isAxiosError } from 'axios';
import { ApiFailure, type ApiFailureKind } from './apiFailure';
import { zApiError } from './generated/zod.gen';

const FAILURE_KINDS_BY_STATUS: Partial<Record<number, ApiFailureKind>> = {
  401: 'unauthenticated',
  403: 'forbidden',
  408: 'unavailable',
  409: 'conflict',
  429: 'unavailable',
};

function convertAxiosError({ response, code }: AxiosError): ApiFailure {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new ApiFailure({ kind: isTimeout ? 'timeout' : 'offline' });
  }
  const { status } = response;
  const { data: body } = zApiError.safeParse(response.data);
  // A 401 or 403 without the API's error body comes from a proxy and says nothing of the account.
  if (!body) return new ApiFailure({ kind: 'unavailable', status });
  const kind = FAILURE_KINDS_BY_STATUS[status] ?? (status >= 500 ? 'unavailable' : 'rejected');
  return new ApiFailure({ kind, status, ...body });
}

/** Resolves to the status and body of a 2xx reply. Throws `ApiFailure` for any other outcome. */
export async function sendRequest(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<{ status: number; data: unknown }> {
  try {
    return await http.request<unknown>(config);
  } catch (error) {
    throw isAxiosError(error) ? convertAxiosError(error) : error;
  }
}
