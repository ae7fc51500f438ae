import { messageIdSchema } from '@tapri/contract';
import { Router } from 'express';

import { cursorQuerySchema } from '../../db/cursor';
import { wholeList } from '../../db/rows';
import { listStarredIds, listStarredMessages, starMessage, unstarMessage } from './stars.service';

export function starsRouter(): Router {
  const router = Router();

  router.get('/stars', async (request, response) => {
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listStarredMessages(me, cursor)));
  });

  router.get('/stars/ids', async (request, response) => {
    response.json(wholeList(await request.asMember(listStarredIds)));
  });

  router.put('/stars/:message_id', async (request, response) => {
    const { message_id } = messageIdSchema.parse(request.params);

    await request.asMember(me => starMessage(me, message_id));
    response.sendStatus(204);
  });

  router.delete('/stars/:message_id', async (request, response) => {
    const { message_id } = messageIdSchema.parse(request.params);

    await request.asMember(me => unstarMessage(me, message_id));
    response.sendStatus(204);
  });

  return router;
}
