export type ApiErrorKind =
  | 'timeout'
  | 'unreachable'
  | 'invalid'
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'tooLarge'
  | 'rateLimited'
  | 'serverError';

const KINDS_BY_STATUS: Record<number, ApiErrorKind> = {
  400: 'invalid',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  409: 'invalid',
  413: 'tooLarge',
  422: 'invalid',
  429: 'rateLimited',
};

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    /** The `code` of the server's error body, if it sent one. */
    readonly code?: string,
  ) {
    super(`API request failed: ${kind}${code ? ` (${code})` : ''}`);
    this.name = 'ApiError';
  }
}

export function getErrorKindForStatus(status: number): ApiErrorKind {
  return KINDS_BY_STATUS[status] ?? 'serverError';
}

export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): error is ApiError {
  return error instanceof ApiError && (kinds.length === 0 || kinds.includes(error.kind));
}
