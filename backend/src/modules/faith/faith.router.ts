import { festivalQuerySchema } from '@tapri/contract';
import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { listDevotionals } from './devotionals.service';
import { listFestivals } from './festivals.service';
import { VERSES } from './verses';

/** Every list covers all traditions, so that the server never learns which a member picked. */
export function faithRouter(): Router {
  const router = Router();

  router.get('/verses', (_request, response) => {
    response.json(wholeList(VERSES));
  });

  router.get('/festivals', (request, response) => {
    const { year } = festivalQuerySchema.parse(request.query);

    response.json(wholeList(listFestivals(year)));
  });

  router.get('/devotionals', async (request, response) => {
    response.json(wholeList(await request.asMember(listDevotionals)));
  });

  return router;
}
