import { otherMemberSchema } from '@tapri/contract';
import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { blockMember, listBlockedMembers, unblockMember } from './blocks.service';

export function blocksRouter(): Router {
  const router = Router();

  router.get('/blocks', async (request, response) => {
    response.json(wholeList(await request.asMember(listBlockedMembers)));
  });

  router.put('/blocks/:profile_id', async (request, response) => {
    const { profile_id } = otherMemberSchema.parse(request.params);

    await request.asMember(me => blockMember(me, profile_id));
    response.sendStatus(204);
  });

  router.delete('/blocks/:profile_id', async (request, response) => {
    const { profile_id } = otherMemberSchema.parse(request.params);

    await request.asMember(me => unblockMember(me, profile_id));
    response.sendStatus(204);
  });

  return router;
}
