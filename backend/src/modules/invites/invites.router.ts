import {
  appLinkTo,
  appLinkToGroup,
  groupInvitePathOf,
  idSchema,
  inviteCodeSchema,
  invitePathOf,
} from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { damagedLinkPage, invitePage } from '../pages/views/invites';
import { sendPage, visitOf } from '../pages/visit';

/** Open to anyone, so a page says nothing of the member or the group, not even that it exists. */
export function invitePageRouter({ operator }: Context): Router {
  const router = Router();

  router.get(invitePathOf(':id'), (request, response) => {
    const visit = visitOf(request, operator);
    const { data: id } = idSchema.safeParse(request.params.id);

    if (id) sendPage(response, invitePage(visit, 'friend', appLinkTo(id)));
    else sendPage(response.status(404), damagedLinkPage(visit));
  });

  router.get(groupInvitePathOf(':code'), (request, response) => {
    const visit = visitOf(request, operator);
    const { data: code } = inviteCodeSchema.safeParse(request.params.code);

    if (code) sendPage(response, invitePage(visit, 'group', appLinkToGroup(code)));
    else sendPage(response.status(404), damagedLinkPage(visit));
  });

  return router;
}
