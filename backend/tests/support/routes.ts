import { drizzle } from 'drizzle-orm/node-postgres';

import { createApp } from '../../src/app';
import { RATE_LIMITS } from '../../src/config/rateLimits';

function routesOf(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? routesOf(handle) : [];

    return Object.keys(route.methods).flatMap(method =>
      [route.path].flat().map(path => ({ method, path })),
    );
  });
}

/** Every route, read from the app itself. */
export const ROUTES = routesOf(
  createApp({ rateLimits: RATE_LIMITS, operator: {}, database: { hot: drizzle.mock() } }, [])
    .router,
);
