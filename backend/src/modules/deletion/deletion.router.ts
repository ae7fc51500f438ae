import { Router } from 'express';

import type { Context } from '../../context';
import { deleteAccount } from './deletion.service';

export function deletionRouter({ realtime }: Context): Router {
  const router = Router();

  router.delete('/me', async (request, response) => {
    const endedSessionIds = await request.asMember(deleteAccount);

    for (const id of endedSessionIds) realtime.disconnectSession(id);
    response.sendStatus(204);
  });

  return router;
}
