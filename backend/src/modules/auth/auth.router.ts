import { codeAttemptSchema, codeRequestSchema } from '@tapri/contract';
import { Router, type Request, type RequestHandler } from 'express';

import type { Context } from '../../context';
import { requireSession } from '../../middlewares/auth.middleware';
import { addressOf, limitRate } from '../../middlewares/rateLimit.middleware';
import { issueCode, redeemCode } from './codes.service';
import { endSession, repeatSignIn, startSession } from './sessions.service';
import { assertMayJoin } from './suspensions.service';

export function authRouter(context: Context): Router {
  const router = Router();
  const perAddress = limitRate(context.rateLimits.signInsPerAddress);

  router.post('/auth/request', ...sendCode(context), (_request, response) => {
    response.sendStatus(204);
  });

  router.post('/auth/verify', perAddress, async (request, response) => {
    const attempt = codeAttemptSchema.parse(request.body);
    const repeated = await repeatSignIn(context.database, attempt);
    if (repeated) return void response.json(repeated);

    await redeemCode(context, attempt);
    await assertMayJoin(context.database.asOwner, context.codeSecret, attempt.identifier);
    response.json(await startSession(context.database, attempt.identifier, attempt));
  });

  router.post('/auth/sign-out', requireSession(context), async (request, response) => {
    await endSession(context, request.session.id);
    response.sendStatus(204);
  });

  return router;
}

/** Sends a code to the request's identifier, within the limits. */
export function sendCode(context: Context): RequestHandler[] {
  return [
    limitRate(context.rateLimits.signInsPerAddress),
    limitRate(context.rateLimits.codesPerIdentifier, identifierOf),
    async (request, _response, next) => {
      await issueCode(context, identifierOf(request), addressOf(request));
      next();
    },
  ];
}

export function identifierOf(request: Request): string {
  return codeRequestSchema.parse(request.body).identifier;
}
