import { isAdult } from '@tapri/contract';
import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { getOwnProfile } from '../profiles/profiles.service';
import { LAUNCHERS } from './investing.data';

export function investingRouter(): Router {
  const router = Router();

  router.get('/investing/launchers', async (request, response) => {
    const { birth_date } = await request.asMember(getOwnProfile);
    const seesCrypto = isAdult(birth_date, new Date());

    response.json(
      wholeList(LAUNCHERS.filter(({ category }) => seesCrypto || category !== 'crypto')),
    );
  });

  return router;
}
