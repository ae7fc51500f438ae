import { festivalQuerySchema, languageQuerySchema } from '@tapri/contract';
import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { listDevotionals } from './devotionals.service';
import { listFestivals } from './festivals.service';
import { listVerses } from './verses.service';

/** Every list covers all traditions, so that the server never learns which a member picked. */
export function faithRouter(): Router {
  const router = Router();

  router.get('/verses', async (request, response) => {
    const { lang } = languageQuerySchema.parse(request.query);

    response.json(wholeList(await request.asMember(me => listVerses(me, lang))));
  });

  router.get('/festivals', (request, response) => {
    const { lang, year } = festivalQuerySchema.parse(request.query);

    response.json(wholeList(listFestivals(lang, year)));
  });

  router.get('/devotionals', async (request, response) => {
    response.json(wholeList(await request.asMember(listDevotionals)));
  });

  return router;
}
