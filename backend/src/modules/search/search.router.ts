import { idParamsSchema, messageSearchSchema, sharedFilesQuerySchema } from '@tapri/contract';
import { Router } from 'express';

import { cursorQuerySchema } from '../../db/cursor';
import { ONE_SNAPSHOT } from '../../db/database';
import { listSharedFiles, searchMessages } from './search.service';

export function searchRouter(): Router {
  const router = Router();

  router.get('/messages/search', async (request, response) => {
    const search = messageSearchSchema.parse(request.query);
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => searchMessages(me, search, cursor), ONE_SNAPSHOT));
  });

  router.get('/conversations/:id/files', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = sharedFilesQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listSharedFiles(me, id, query), ONE_SNAPSHOT));
  });

  return router;
}
