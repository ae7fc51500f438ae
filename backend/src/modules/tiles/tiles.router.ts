import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { listTiles } from './tiles.service';

export function tilesRouter(): Router {
  const router = Router();

  router.get('/tiles', async (request, response) => {
    response.json(wholeList(await request.asMember(listTiles)));
  });

  return router;
}
