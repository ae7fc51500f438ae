import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { LAUNCHERS } from './investing.data';

export function investingRouter(): Router {
  const router = Router();

  router.get('/investing/launchers', (_request, response) => {
    response.json(wholeList(LAUNCHERS));
  });

  return router;
}
