import { newConversationSchema } from '@tapri/contract';
import { Router } from 'express';

import { cursorQuerySchema } from '../../db/cursor';
import { ONE_SNAPSHOT } from '../../db/database';
import { createGroup } from '../groups/groups.service';
import { listConversations, openDirectChat } from './conversations.service';

export function conversationsRouter(): Router {
  const router = Router();

  router.get('/conversations', async (request, response) => {
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listConversations(me, cursor), ONE_SNAPSHOT));
  });

  router.post('/conversations', async (request, response) => {
    const fields = newConversationSchema.parse(request.body);

    const conversation = await request.asMember(me =>
      fields.kind === 'group' ? createGroup(me, fields) : openDirectChat(me, fields.member_ids[0]),
    );
    response.json(conversation);
  });

  return router;
}
