import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { listOpenCards } from './answers.service';

export function cardsRouter(): Router {
  return Router().get('/open-cards', async (request, response) => {
    response.json(wholeList(await request.asMember(listOpenCards)));
  });
}
