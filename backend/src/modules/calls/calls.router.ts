import { callFilterSchema, idParamsSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { cursorQuerySchema } from '../../db/cursor';
import { wholeList } from '../../db/rows';
import { declineCall, reportRinging } from './calls.service';
import { countUnseenCalls, listCalls, markCallsSeen } from './history.service';
import { iceServersFor } from './ice.service';

export function callsRouter({ turn }: Context): Router {
  const router = Router();

  router.get('/calls', async (request, response) => {
    const { filter } = callFilterSchema.parse(request.query);
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listCalls(me, filter, cursor)));
  });

  router.get('/calls/unseen', async (request, response) => {
    response.json({ count: await request.asMember(countUnseenCalls) });
  });

  router.delete('/calls/unseen', async (request, response) => {
    await request.asMember(markCallsSeen);
    response.sendStatus(204);
  });

  router.get('/calls/ice-servers', (request, response) => {
    response.json(wholeList(iceServersFor(request.session.account_id, turn)));
  });

  // These two serve a phone that rings from a notification, with no screen and no socket.
  router.post('/calls/:id/ringing', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(await request.asMember(me => reportRinging(me, id)));
  });

  router.post('/calls/:id/decline', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(await request.asMember(me => declineCall(me, id)));
  });

  return router;
}
