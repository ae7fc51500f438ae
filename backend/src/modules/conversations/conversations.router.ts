import { newConversationSchema } from '@tapri/contract';
import { Router } from 'express';

import { cursorQuerySchema } from '../../db/cursor';
import { ONE_SNAPSHOT } from '../../db/database';
import { listConversations, openDirectChat } from './conversations.service';

export function conversationsRouter(): Router {
  const router = Router();

  router.get('/conversations', async (request, response) => {
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listConversations(me, cursor), ONE_SNAPSHOT));
  });

  router.post('/conversations', async (request, response) => {
    const { member_ids } = newConversationSchema.parse(request.body);

    response.json(await request.asMember(me => openDirectChat(me, member_ids[0])));
  });

  return router;
}
