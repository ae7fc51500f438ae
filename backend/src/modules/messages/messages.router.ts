import { idParamsSchema, timeCursorSchema } from '@tapri/contract';
import { Router } from 'express';

import { pageOfHistory } from './messages.service';

export function messagesRouter(): Router {
  const router = Router();

  router.get('/conversations/:id/messages', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { cursor } = timeCursorSchema.parse(request.query);

    response.json(await request.asMember(me => pageOfHistory(me, id, cursor)));
  });

  return router;
}
