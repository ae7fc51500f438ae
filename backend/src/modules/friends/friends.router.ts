import { idParamsSchema, otherMemberSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { wholeList } from '../../db/rows';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import {
  acceptFriendship,
  endFriendship,
  listFriendsAndRequests,
  requestFriendship,
} from './friends.service';
import { listSuggestions } from './suggestions.service';

export function friendsRouter({ rateLimits }: Context): Router {
  const router = Router();
  const limitRequests = limitPerMember(rateLimits.friendRequestsPerMember);

  router.get('/friendships', async (request, response) => {
    response.json(wholeList(await request.asMember(listFriendsAndRequests)));
  });

  router.get('/friend-suggestions', async (request, response) => {
    response.json(wholeList(await request.asMember(listSuggestions)));
  });

  router.post('/friendships', limitRequests, async (request, response) => {
    const { profile_id } = otherMemberSchema.parse(request.body);

    response.json(await request.asMember(me => requestFriendship(me, profile_id)));
  });

  router.post('/friendships/:id/accept', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(await request.asMember(me => acceptFriendship(me, id)));
  });

  router.delete('/friendships/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => endFriendship(me, id));
    response.sendStatus(204);
  });

  return router;
}
