import { Router } from 'express';

import { cursorQuerySchema } from '../../db/cursor';
import { ONE_SNAPSHOT } from '../../db/database';
import { listConversations } from './conversations.service';

export function conversationsRouter(): Router {
  const router = Router();

  router.get('/conversations', async (request, response) => {
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listConversations(me, cursor), ONE_SNAPSHOT));
  });

  return router;
}
