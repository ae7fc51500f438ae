import { groupMemberSchema, groupTitleSchema, idParamsSchema } from '@tapri/contract';
import { Router } from 'express';

import { addMember, makeAdmin, removeMember, renameGroup } from './groups.service';

export function groupsRouter(): Router {
  const router = Router();

  router.patch('/conversations/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { title } = groupTitleSchema.parse(request.body);

    response.json(await request.asMember(me => renameGroup(me, id, title)));
  });

  router.put('/conversations/:id/members/:profile_id', async (request, response) => {
    const { id, profile_id } = groupMemberSchema.parse(request.params);

    await request.asMember(me => addMember(me, id, profile_id));
    response.sendStatus(204);
  });

  router.delete('/conversations/:id/members/:profile_id', async (request, response) => {
    const { id, profile_id } = groupMemberSchema.parse(request.params);

    await request.asMember(me => removeMember(me, id, profile_id));
    response.sendStatus(204);
  });

  router.put('/conversations/:id/admins/:profile_id', async (request, response) => {
    const { id, profile_id } = groupMemberSchema.parse(request.params);

    await request.asMember(me => makeAdmin(me, id, profile_id));
    response.sendStatus(204);
  });

  return router;
}
