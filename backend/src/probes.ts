import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { Context } from './context';

export function probesRouter({ database }: Context): Router {
  const router = Router();

  router.get('/healthz', (_request, response) => {
    response.sendStatus(204);
  });

  // Redis and the media store are left out, because chat goes on without them.
  router.get('/readyz', async (_request, response) => {
    await database.asOwner.execute(sql`select 1`).then(
      () => response.sendStatus(204),
      () => response.sendStatus(503),
    );
  });

  return router;
}
