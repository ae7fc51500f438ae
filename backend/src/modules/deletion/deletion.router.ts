import { Router } from 'express';

import type { Context } from '../../context';
import { deleteAndDisconnect } from './deletion.service';

export function deletionRouter(context: Context): Router {
  const router = Router();

  router.delete('/me', async (request, response) => {
    await deleteAndDisconnect(context, request.session.account_id);
    response.sendStatus(204);
  });

  return router;
}
