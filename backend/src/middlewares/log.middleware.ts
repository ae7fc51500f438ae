import type { IRoute, RequestHandler } from 'express';

import type { Logger } from '../config/logger';

/** Logs the route's pattern and never the address, which can hold a search or a location. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();

    response.on('finish', () => {
      logger.http('request', {
        method: request.method,
        route: (request.route as IRoute | undefined)?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
}
