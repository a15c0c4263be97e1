import type { MiddlewareHandler } from 'hono';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { createAuthenticator } from '../auth/authenticate';
import type { Config } from '../config';
import type { Dependencies } from '../dependencies';
import { ApiError } from './api-error';
import { getBearerToken, hasBearerSecret } from './bearer-token';
import { getClientAddress } from './client-address';
import type { AppEnvironment } from './router';

/** The returned function counts a request under `key`, and throws once the limit is passed. */
function createRequestCounter(
  maxRequestsPerMinute: number,
  sourceDescription: string,
): (key: string) => Promise<void> {
  const rateLimiter = new RateLimiterMemory({ points: maxRequestsPerMinute, duration: 60 });
  const message = `More than ${maxRequestsPerMinute} requests in one minute ${sourceDescription}`;
  return async (key) => {
    await rateLimiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new ApiError('rateLimited', message, Math.ceil(msBeforeNext / 1000));
    });
  };
}

/**
 * Sets `caller` for a valid session, and applies this process's rate limits. A session never counts
 * towards its address, which a mobile network shares between many phones.
 */
export function createAdmission(
  { database, clock }: Dependencies,
  config: Config,
): MiddlewareHandler<AppEnvironment> {
  const authenticate = createAuthenticator(database);
  const countSessionRequest = createRequestCounter(
    config.MAX_REQUESTS_PER_MINUTE,
    'from this session',
  );
  const countAnonymousRequest = createRequestCounter(
    config.MAX_ANONYMOUS_REQUESTS_PER_MINUTE,
    'from this address without a valid token',
  );

  return async (context, next) => {
    const token = getBearerToken(context);
    const caller = token ? await authenticate(token, clock.now()) : null;
    if (caller) {
      context.set('caller', caller);
      await countSessionRequest(caller.tokenHash);
    } else if (!(await hasBearerSecret(context, config.smsGateway?.reportSecret))) {
      await countAnonymousRequest(getClientAddress(context, config.TRUSTED_PROXY_COUNT));
    }
    await next();
  };
}
