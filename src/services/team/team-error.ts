import { isApiError } from '../api/api-error';

export type TeamErrorKind = 'offline' | 'signedOut' | 'failed';

export function classifyTeamError(error: unknown): TeamErrorKind {
  if (isApiError(error, 'unreachable', 'timeout')) return 'offline';
  return isApiError(error, 'unauthorized') ? 'signedOut' : 'failed';
}
