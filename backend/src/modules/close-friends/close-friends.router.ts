import { idParamsSchema } from '@tapri/contract';
import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { addCloseFriend, listCloseFriends, removeCloseFriend } from './close-friends.service';

export function closeFriendsRouter(): Router {
  const router = Router();

  router.get('/close-friends', async (request, response) => {
    response.json(wholeList(await request.asMember(listCloseFriends)));
  });

  router.put('/close-friends/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => addCloseFriend(me, id));
    response.sendStatus(204);
  });

  router.delete('/close-friends/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => removeCloseFriend(me, id));
    response.sendStatus(204);
  });

  return router;
}
