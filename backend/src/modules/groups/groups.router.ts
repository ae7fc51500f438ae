import { groupChangesSchema, groupMemberSchema, idParamsSchema } from '@tapri/contract';
import { Router } from 'express';

import { changeGroup } from './details.service';
import { addMember, makeAdmin, removeMember } from './groups.service';

export function groupsRouter(): Router {
  const router = Router();

  router.patch('/conversations/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = groupChangesSchema.parse(request.body);

    response.json(await request.asMember(me => changeGroup(me, id, changes)));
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
