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
  /** The server's message. */
  message?: string;
  details?: Record<string, unknown>;
}

/** A failed API call. Unlike an `AxiosError`, it holds neither the request nor its token. */
export class ApiFailure extends Error {
  readonly kind: ApiFailureKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly details: Record<string, unknown> | undefined;

  constructor({ kind, status, code, message, details }: ApiFailureFields) {
    super(message ?? `API call failed: kind=${kind}, status=${status ?? 'none'}.`);
    this.name = 'ApiFailure';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.details = details;
  }
}
