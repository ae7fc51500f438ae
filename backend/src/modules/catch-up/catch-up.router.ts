import { catchUpRequestSchema } from '@tapri/contract';
import { Router } from 'express';

import { ONE_SNAPSHOT } from '../../db/database';
import { catchUp } from './catch-up.service';

export function catchUpRouter(): Router {
  const router = Router();

  router.post('/catch-up', async (request, response) => {
    const { revisions } = catchUpRequestSchema.parse(request.body);

    response.json(await request.asMember(me => catchUp(me, revisions), ONE_SNAPSHOT));
  });

  return router;
}
