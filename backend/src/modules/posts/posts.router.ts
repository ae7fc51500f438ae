import {
  clientIdSchema,
  feedQuerySchema,
  idParamsSchema,
  newPostSchema,
  postTextSchema,
} from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { cursorQuerySchema } from '../../db/cursor';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { deleteCommentSentAs } from './comments.service';
import { getPost, listFeed } from './feed.service';
import { createPost, deletePost, deletePostSentAs, editPost } from './posts.service';
import { recordWithdrawal } from './withdrawals.service';

export function postsRouter({ rateLimits }: Context): Router {
  const router = Router();

  router.get('/posts', async (request, response) => {
    const feed = feedQuerySchema.parse(request.query);
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => listFeed(me, feed, cursor)));
  });

  router.post('/posts', limitPerMember(rateLimits.postsPerMember), async (request, response) => {
    const draft = newPostSchema.parse(request.body);

    response.json(await request.asMember(me => createPost(me, draft)));
  });

  router.get('/posts/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(await request.asMember(me => getPost(me, id)));
  });

  router.patch('/posts/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { text } = postTextSchema.parse(request.body);

    response.json(await request.asMember(me => editPost(me, id, text)));
  });

  router.delete('/posts/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => deletePost(me, id));
    response.sendStatus(204);
  });

  router.put('/withdrawals/:client_id', async (request, response) => {
    const { client_id } = clientIdSchema.parse(request.params);

    await request.asMember(async me => {
      await recordWithdrawal(me, client_id);
      await deletePostSentAs(me, client_id);
      await deleteCommentSentAs(me, client_id);
    });
    response.sendStatus(204);
  });

  return router;
}
