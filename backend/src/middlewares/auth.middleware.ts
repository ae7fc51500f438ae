import type { RequestHandler } from 'express';

import { actAs, type AsMember } from '../actor';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Session } from '../modules/auth/sessions.service';

declare module 'express-serve-static-core' {
  interface Request {
    session: Session;
    asMember: AsMember;
  }
}

const OPEN_WHILE_SUSPENDED = [
  'GET /me',
  'GET /me/standing',
  'POST /appeals',
  'GET /me/export',
  'GET /me/export/size',
  'DELETE /me',
  'POST /auth/sign-out',
];

export function requireSession(context: Context): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const session = await context.authenticate(token);

    const isOpen = OPEN_WHILE_SUSPENDED.includes(`${request.method} ${request.path}`);
    if (session.is_suspended && !isOpen) throw new Refusal('suspended');

    request.session = session;
    request.asMember = actAs(session.account_id, context, context.realtime);

    // The phone's HTTP cache would otherwise keep a member's data after they sign out.
    response.set('Cache-Control', 'no-store');
    next();
  };
}

export const requireProfile: RequestHandler = (request, _response, next) => {
  if (!request.session.has_profile) throw new Refusal('profile_required');

  next();
};
