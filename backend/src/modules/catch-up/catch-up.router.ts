import { catchUpRequestSchema, changesQuerySchema, idParamsSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { ONE_SNAPSHOT } from '../../db/database';
import { catchUp, listChangedMessages } from './catch-up.service';
import { prepareReadEpoch } from './epoch.service';

export function catchUpRouter({ database }: Context): Router {
  const router = Router();
  const readEpoch = prepareReadEpoch(database);

  router.post('/catch-up', async (request, response) => {
    const asked = catchUpRequestSchema.parse(request.body);
    const standing = await readEpoch();
    const changes = await request.asMember(me => catchUp(me, asked), ONE_SNAPSHOT);

    response.json({ ...changes, ...standing });
  });

  router.get('/conversations/:id/changes', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = changesQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listChangedMessages(me, id, query)));
  });

  return router;
}
