import {
  groupInvitePathOf,
  groupMemberSchema,
  idParamsSchema,
  inviteCodeSchema,
  inviteSettingsSchema,
  type GroupInvite,
} from '@tapri/contract';
import { Router, type Request } from 'express';

import type { Context } from '../../context';
import { wholeList } from '../../db/rows';
import { Refusal } from '../../errors';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { getInvitedGroup, joinGroup } from './joining.service';
import { getLink, replaceLink, setApproval, turnOffLink, type Link } from './links.service';
import { declineAsker, listAskers } from './outsiders.service';

export function groupInvitesRouter({ mediaStore, rateLimits }: Context): Router {
  const router = Router();
  const limitJoins = limitPerMember(rateLimits.groupJoinsPerMember);

  router.get('/conversations/:id/invite', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(withUrl(request, await request.asMember(me => getLink(me, id))));
  });

  router.post('/conversations/:id/invite', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(withUrl(request, await request.asMember(me => replaceLink(me, id))));
  });

  router.patch('/conversations/:id/invite', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { needs_approval } = inviteSettingsSchema.parse(request.body);

    const link = await request.asMember(me => setApproval(me, id, needs_approval));
    response.json(withUrl(request, link));
  });

  router.delete('/conversations/:id/invite', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => turnOffLink(me, id));
    response.sendStatus(204);
  });

  router.get('/conversations/:id/join-requests', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(wholeList(await request.asMember(me => listAskers(me, id))));
  });

  router.delete('/conversations/:id/join-requests/:profile_id', async (request, response) => {
    const { id, profile_id } = groupMemberSchema.parse(request.params);

    await request.asMember(me => declineAsker(me, id, profile_id));
    response.sendStatus(204);
  });

  router.get('/group-invites/:code', async (request, response) => {
    response.json(await getInvitedGroup(request.asMember, mediaStore, codeIn(request)));
  });

  router.post('/group-invites/:code/join', limitJoins, async (request, response) => {
    const code = codeIn(request);
    const group = await request.asMember(me => joinGroup(me, code));

    if (group) response.json(group);
    else response.status(202).json({ has_asked: true });
  });

  return router;
}

/** A code that was cut short is refused like one that was turned off. */
function codeIn({ params }: Request): string {
  const { data: code } = inviteCodeSchema.safeParse(params.code);
  if (!code) throw new Refusal('not_found');

  return code;
}

function withUrl({ protocol, host }: Request, link: Link): GroupInvite {
  return { ...link, url: `${protocol}://${host}${groupInvitePathOf(link.code)}` };
}
