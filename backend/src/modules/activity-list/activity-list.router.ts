import { activityMarkSchema } from '@tapri/contract';
import { Router } from 'express';

import { cursorQuerySchema } from '../../db/cursor';
import { countUnseenActivity } from '../notifications/activity.service';
import { listActivity, markActivitySeen } from './activity-list.service';

export function activityRouter(): Router {
  const router = Router();

  router.get('/activity', async (request, response) => {
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listActivity(me, cursor)));
  });

  router.get('/activity/unseen', async (request, response) => {
    response.json({ count: await request.asMember(countUnseenActivity) });
  });

  router.put('/activity/seen', async (request, response) => {
    const { until } = activityMarkSchema.parse(request.body);

    await request.asMember(me => markActivitySeen(me, until));
    response.sendStatus(204);
  });

  return router;
}
