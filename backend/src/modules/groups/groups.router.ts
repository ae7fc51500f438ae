import {
  groupChangesSchema,
  groupMemberSchema,
  idParamsSchema,
  newConversationSchema,
} from '@tapri/contract';
import { Router } from 'express';

import { openDirectChat } from '../conversations/conversations.service';
import { changeGroup } from './details.service';
import { addMember, createGroup, makeAdmin, removeMember } from './groups.service';

export function groupsRouter(): Router {
  const router = Router();

  // One route starts both kinds of chat.
  router.post('/conversations', async (request, response) => {
    const fields = newConversationSchema.parse(request.body);

    const conversation = await request.asMember(me =>
      fields.kind === 'group' ? createGroup(me, fields) : openDirectChat(me, fields.member_ids[0]),
    );
    response.json(conversation);
  });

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
