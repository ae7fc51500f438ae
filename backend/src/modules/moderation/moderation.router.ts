import { idParamsSchema, newReportSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { cursorQuerySchema } from '../../db/cursor';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { listCases, settleCase } from './queue.service';
import { fileReport } from './reports.service';

export function moderationRouter({ rateLimits }: Context): Router {
  const router = Router();
  const limitReports = limitPerMember(rateLimits.reportsPerMember);

  router.post('/reports', limitReports, async (request, response) => {
    const report = newReportSchema.parse(request.body);

    response.json(await request.asMember(me => fileReport(me, report)));
  });

  router.get('/reports', async (request, response) => {
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listCases(me, cursor)));
  });

  router.post('/reports/:id/hide', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => settleCase(me, id, 'hidden'));
    response.sendStatus(204);
  });

  router.post('/reports/:id/dismiss', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => settleCase(me, id, 'dismissed'));
    response.sendStatus(204);
  });

  return router;
}
