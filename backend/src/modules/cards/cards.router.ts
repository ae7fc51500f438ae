import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { listOpenCards } from './openCards.service';
import { listOwnStickers } from './stickers.service';

export function cardsRouter(): Router {
  const router = Router();

  router.get('/open-cards', async (request, response) => {
    response.json(wholeList(await request.asMember(listOpenCards)));
  });

  router.get('/stickers', async (request, response) => {
    response.json(wholeList(await request.asMember(listOwnStickers)));
  });

  return router;
}
