import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';

import type { Logger } from '../logger';
import { ApiError } from './api-error';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validators throw these for malformed JSON and for an undeclared media type.
  if (error instanceof HTTPException && error.status < 500) {
    const code = error.status === 415 ? 'unsupportedMediaType' : 'invalidRequest';
    return new ApiError(code, error.message);
  }
  return new ApiError('internal', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { code, message, status, retryAfterSeconds } = toApiError(error);
    if (code === 'internal') logger.error({ err: error }, 'Request failed');
    if (retryAfterSeconds) context.header('Retry-After', String(retryAfterSeconds));
    return context.json({ code, message }, status);
  };
}
