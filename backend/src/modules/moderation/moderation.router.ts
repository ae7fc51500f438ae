import {
  idParamsSchema,
  reviewSchema,
  rulingSchema,
  verdictSchema,
  type Verdict,
} from '@tapri/contract';
import { Router, type Request, type RequestHandler } from 'express';

import type { Context } from '../../context';
import { cursorQuerySchema } from '../../db/cursor';
import { actOfficially, type Official } from './actions.service';
import { announceActions } from './announcements.service';
import { assertMayReview, listDecisions } from './decisions.service';
import { findOpenCase, listCases, measureQueue, queueQuerySchema } from './queue.service';
import { isAppealWaiting, undoAction, upholdAction } from './reviews.service';
import { settleCase } from './verdicts.service';

/** A moderator's routes. Each checks under their own access rules before it acts as the owner. */
export function moderationRouter(context: Context): Router {
  const router = Router();

  async function act(request: Request, work: (official: Official) => Promise<void>): Promise<void> {
    await actOfficially(context, { moderator_id: request.session.account_id }, work);
    await announceActions(context);
  }

  function settleWith(verdict: Verdict): RequestHandler {
    return async (request, response) => {
      const { id } = idParamsSchema.parse(request.params);
      const ruling = { ...rulingSchema.parse(request.body ?? {}), verdict };
      const openCase = await request.asMember(me => findOpenCase(me, id));

      await act(request, official => settleCase(official, context.codeSecret, openCase, ruling));
      response.sendStatus(204);
    };
  }

  function reviewWith(review: typeof undoAction): RequestHandler {
    return async (request, response) => {
      const { id } = idParamsSchema.parse(request.params);
      const { reason } = reviewSchema.parse(request.body);
      await request.asMember(me => assertMayReview(me, id));

      await act(request, official => review(official, id, reason));
      response.sendStatus(204);
    };
  }

  router.get('/reports', async (request, response) => {
    const query = queueQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listCases(me, query)));
  });

  router.get('/reports/count', async (request, response) => {
    response.json(await request.asMember(measureQueue));
  });

  for (const verdict of verdictSchema.options) {
    router.post(`/reports/:id/${verdict}`, settleWith(verdict));
  }

  router.get('/decisions', async (request, response) => {
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listDecisions(me, cursor)));
  });

  router.get('/appeals', async (request, response) => {
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listDecisions(me, cursor, isAppealWaiting)));
  });

  router.post('/decisions/:id/undo', reviewWith(undoAction));
  router.post('/decisions/:id/uphold', reviewWith(upholdAction));

  return router;
}
