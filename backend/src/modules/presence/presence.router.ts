import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { listOnlineFriends } from './presence.service';

export function presenceRouter(): Router {
  const router = Router();

  router.get('/presence', async (request, response) => {
    response.json(wholeList(await request.asMember(listOnlineFriends)));
  });

  return router;
}
