import { catchUpRequestSchema, changesQuerySchema, idParamsSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { ONE_SNAPSHOT } from '../../db/database';
import { catchUp, listChangedMessages } from './catch-up.service';
import { readEpoch } from './epoch.service';

export function catchUpRouter({ database }: Context): Router {
  const router = Router();

  router.post('/catch-up', async (request, response) => {
    const { revisions } = catchUpRequestSchema.parse(request.body);
    const epoch = await readEpoch(database.asOwner);
    const changes = await request.asMember(me => catchUp(me, revisions), ONE_SNAPSHOT);

    response.json({ ...changes, epoch });
  });

  router.get('/conversations/:id/changes', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = changesQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listChangedMessages(me, id, query)));
  });

  return router;
}
