import { historyQuerySchema, idParamsSchema } from '@tapri/contract';
import { Router } from 'express';

import { getMessage, pageOfHistory } from './messages.service';

export function messagesRouter(): Router {
  const router = Router();

  router.get('/conversations/:id/messages', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = historyQuerySchema.parse(request.query);

    response.json(await request.asMember(me => pageOfHistory(me, id, query)));
  });

  router.get('/messages/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(await request.asMember(me => getMessage(me, id)));
  });

  return router;
}
