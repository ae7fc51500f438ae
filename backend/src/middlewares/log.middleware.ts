import type { IRoute, Request, RequestHandler } from 'express';

import type { Logger } from '../config/logger';

/** The route's pattern and never the address, which can hold a search or a location. */
export function routeOf(request: Request): string | undefined {
  return (request.route as IRoute | undefined)?.path;
}

export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();

    response.on('finish', () => {
      logger.http('request', {
        method: request.method,
        route: routeOf(request),
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
}
