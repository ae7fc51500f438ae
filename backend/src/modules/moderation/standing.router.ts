import { appealSchema, newReportSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { tellModerators } from './announcements.service';
import { fileReport } from './reports.service';
import { fileAppeal, markStandingSeen, readStanding } from './standing.service';

/** A member's side of moderation. */
export function standingRouter(context: Context): Router {
  const router = Router();
  const { database, realtime, rateLimits } = context;
  const limitReports = limitPerMember(rateLimits.reportsPerMember);

  router.post('/reports', limitReports, async (request, response) => {
    const report = newReportSchema.parse(request.body);
    const filed = await request.asMember(me => fileReport(me, report));

    await tellModerators(context);
    response.json(filed);
  });

  router.post('/appeals', limitReports, async ({ session, body }, response) => {
    await fileAppeal(database.asOwner, session.account_id, appealSchema.parse(body));

    await tellModerators(context);
    response.sendStatus(204);
  });

  router.get('/me/standing', async ({ session }, response) => {
    response.json(await readStanding(database.asOwner, session.account_id));
  });

  router.put('/me/standing/seen', async ({ session }, response) => {
    await markStandingSeen(database.asOwner, session.account_id);

    realtime.emit([session.account_id], 'standing.changed', {});
    response.sendStatus(204);
  });

  return router;
}
