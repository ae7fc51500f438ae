import { appLinkTo, idSchema, invitePathOf } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { damagedLinkPage, invitePage } from '../pages/views/invites';
import { sendPage, visitOf } from '../pages/visit';

/** Open to anyone, so the page says nothing about the member, not even whether there is one. */
export function invitePageRouter({ operator }: Context): Router {
  return Router().get(invitePathOf(':id'), (request, response) => {
    const visit = visitOf(request, operator);
    const { data: id } = idSchema.safeParse(request.params.id);

    if (id) sendPage(response, invitePage(visit, 'friend', appLinkTo(id)));
    else sendPage(response.status(404), damagedLinkPage(visit));
  });
}
