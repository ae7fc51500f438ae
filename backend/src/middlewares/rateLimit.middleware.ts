import type { Request, RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import type { RateLimit } from '../config/rateLimits';
import { Refusal } from '../errors';

/** Counts requests by `keyOf`, or by the caller's address when there is none. */
export function limitRate(limit: RateLimit, keyOf?: (request: Request) => string): RequestHandler {
  return rateLimit({
    limit: limit.count,
    windowMs: limit.seconds * 1000,
    keyGenerator: keyOf,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new Refusal('rate_limited')),
  });
}

export function limitPerMember(limit: RateLimit): RequestHandler {
  return limitRate(limit, request => request.session.account_id);
}
