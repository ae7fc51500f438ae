import { languageQuerySchema } from '@tapri/contract';
import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { listBulletins } from './bulletins.service';

export function bulletinsRouter(): Router {
  return Router().get('/bulletins', async (request, response) => {
    const { lang } = languageQuerySchema.parse(request.query);

    response.json(wholeList(await request.asMember(me => listBulletins(me, lang))));
  });
}
