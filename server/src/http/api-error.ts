import * as z from 'zod';

const STATUS_BY_CODE = {
  invalidRequest: 400,
  unauthenticated: 401,
  invalidCode: 401,
  forbidden: 403,
  deactivated: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

/** The body of every error response. */
export const errorSchema = z
  .object({ code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]), message: z.string() })
  .meta({ id: 'Error' });

/** A refusal whose `message` is sent to the client. It must not quote personal data. */
export class ApiError extends Error {
  readonly status: (typeof STATUS_BY_CODE)[ErrorCode];

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}
