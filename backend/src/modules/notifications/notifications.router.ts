import { deviceTokenSchema, notificationPreferencesSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { changePreferences, readPreferences } from './preferences.service';
import { registerDevice } from './tokens.service';

export function notificationsRouter({ database }: Context): Router {
  const router = Router();
  const changesSchema = notificationPreferencesSchema.partial();

  router.put('/device-token', async (request, response) => {
    await registerDevice(database, request.session, deviceTokenSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.get('/notification-preferences', async (request, response) => {
    response.json(await request.asMember(readPreferences));
  });

  router.patch('/notification-preferences', async (request, response) => {
    const changes = changesSchema.parse(request.body);

    response.json(await request.asMember(me => changePreferences(me, changes)));
  });

  return router;
}
