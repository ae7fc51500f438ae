import { idParamsSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { wholeList } from '../../db/rows';
import { listDevices, signOutDevice } from './devices.service';

export function devicesRouter(context: Context): Router {
  const router = Router();

  router.get('/sessions', async (request, response) => {
    response.json(wholeList(await listDevices(context.database, request.session)));
  });

  router.delete('/sessions/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await signOutDevice(context, request.session, id);
    response.sendStatus(204);
  });

  return router;
}
