export type ApiFailureKind =
  | 'offline'
  | 'timeout'
  /** 408, 429, 5xx, or a reply that is not the API's, such as a captive portal's page. */
  | 'unavailable'
  | 'unauthenticated'
  | 'forbidden'
  | 'conflict'
  /** Any other 4xx. Repeating the request cannot succeed. */
  | 'rejected';

interface ApiFailureFields {
  kind: ApiFailureKind;
  status?: number;
  code?: string;
  details?: Record<string, unknown>;
}

/** A failed API call. It holds no request data, so it cannot leak a token or a job into a report. */
export class ApiFailure extends Error {
  readonly kind: ApiFailureKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly details: Record<string, unknown> | undefined;

  constructor({ kind, status, code, details }: ApiFailureFields) {
    super(`API call failed: kind=${kind}, status=${status ?? 'none'}, code=${code ?? 'none'}.`);
    this.name = 'ApiFailure';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.details = details;
  }
}
