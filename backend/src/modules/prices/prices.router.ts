import { priceSearchSchema } from '@tapri/contract';
import { Router } from 'express';

import { ONE_SNAPSHOT } from '../../db/database';
import { wholeList } from '../../db/rows';
import { STORE_SEARCHES } from './prices.data';
import { searchPrices } from './prices.service';

export function pricesRouter(): Router {
  const router = Router();

  router.get('/prices', async (request, response) => {
    const { q } = priceSearchSchema.parse(request.query);

    response.json(await request.asMember(me => searchPrices(me, q), ONE_SNAPSHOT));
  });

  router.get('/prices/stores', (_request, response) => {
    response.json(wholeList(STORE_SEARCHES));
  });

  return router;
}
