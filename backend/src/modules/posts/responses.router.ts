import { idParamsSchema, newCommentSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { cursorQuerySchema } from '../../db/cursor';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { addComment, deleteComment, listComments } from './comments.service';
import { listVisitors, recordView, setLiked } from './visitors.service';

/** Likes, views and comments. */
export function responsesRouter({ rateLimits }: Context): Router {
  const router = Router();
  const limitComments = limitPerMember(rateLimits.commentsPerMember);

  router.put('/posts/:id/like', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => setLiked(me, id, true));
    response.sendStatus(204);
  });

  router.delete('/posts/:id/like', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => setLiked(me, id, false));
    response.sendStatus(204);
  });

  router.put('/posts/:id/view', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => recordView(me, id));
    response.sendStatus(204);
  });

  for (const visits of ['likes', 'views'] as const) {
    router.get(`/posts/:id/${visits}`, async (request, response) => {
      const { id } = idParamsSchema.parse(request.params);
      const { cursor } = cursorQuerySchema.parse(request.query);

      response.json(await request.asMember(me => listVisitors(me, id, visits, cursor)));
    });
  }

  router.get('/posts/:id/comments', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listComments(me, id, cursor)));
  });

  router.post('/posts/:id/comments', limitComments, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const draft = newCommentSchema.parse(request.body);

    response.json(await request.asMember(me => addComment(me, id, draft)));
  });

  router.delete('/comments/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => deleteComment(me, id));
    response.sendStatus(204);
  });

  return router;
}
