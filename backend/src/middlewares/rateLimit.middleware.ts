import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';

import { Wait } from '../errors';

/** Counts requests by `keyOf`, or by the caller's address when there is none. */
export function limitRate(limiter: RateLimiterAbstract, keyOf = addressOf): RequestHandler {
  return async (request, _response, next) => {
    await limiter.consume(keyOf(request)).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new Wait('rate_limited', Math.ceil(msBeforeNext / 1000));
    });
    next();
  };
}

export function limitPerMember(limiter: RateLimiterAbstract): RequestHandler {
  return limitRate(limiter, request => request.session.account_id);
}

/** An IPv6 caller has a whole subnet to send from, which counts as one address. */
export function addressOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}
