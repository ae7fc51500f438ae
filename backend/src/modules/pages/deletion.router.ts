import { codeAttemptSchema, ERRORS, PAGE_PATHS } from '@tapri/contract';
import express, { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import * as z from 'zod';

import type { Context } from '../../context';
import { toFailure } from '../../errors';
import { limitRate } from '../../middlewares/rateLimit.middleware';
import { findAccountId } from '../auth/accounts.service';
import { identifierOf, sendCode } from '../auth/auth.router';
import { redeemCode } from '../auth/codes.service';
import { deleteAndDisconnect } from '../deletion/deletion.service';
import type { Html } from './html';
import {
  codePage,
  CONFIRM_PATH,
  identifierPage,
  outcomePage,
  type FormState,
} from './views/deletion';
import { sendPage, visitOf, type Visit } from './visit';

const MAX_FORM_SIZE = '2kb';

const typedSchema = z.object({ identifier: z.string() }).catch({ identifier: '' });

/** Deletes an account without the app. The code proves whose it is, as it does at sign-in. */
export function deletionPageRouter(context: Context): Router {
  const router = Router();
  const { operator, database, logger, rateLimits } = context;

  const askForIdentifier: RequestHandler = (request, response) => {
    sendPage(response, identifierPage(visitOf(request, operator), { identifier: '' }));
  };

  const askForCode: RequestHandler = (request, response) => {
    sendPage(response, codePage(visitOf(request, operator), { identifier: identifierOf(request) }));
  };

  const deleteAccount: RequestHandler = async (request, response) => {
    const visit = visitOf(request, operator);
    const attempt = codeAttemptSchema.parse(request.body);

    await redeemCode(context, attempt);
    const accountId = await findAccountId(database.asOwner, attempt.identifier);
    if (accountId) await deleteAndDisconnect(context, accountId);

    sendPage(response, outcomePage(visit, visit.words.deletion[accountId ? 'done' : 'nobody']));
  };

  function showErrorOn(page: (visit: Visit, state: FormState) => Html): ErrorRequestHandler {
    return (thrown: unknown, request, response, _next) => {
      const visit = visitOf(request, operator);
      const { code, fields = {} } = toFailure(thrown, logger).error;
      const [reason = code] = Object.values(fields);
      const error = visit.words.errors[reason] ?? ERRORS[reason].message;

      response.status(ERRORS[code].status);
      sendPage(response, page(visit, { ...typedSchema.parse(request.body), error }));
    };
  }

  router.use(PAGE_PATHS.deletion, express.urlencoded({ limit: MAX_FORM_SIZE }));
  router.get(PAGE_PATHS.deletion, askForIdentifier);
  router.post(PAGE_PATHS.deletion, sendCode(context), askForCode, showErrorOn(identifierPage));
  router.post(
    CONFIRM_PATH,
    limitRate(rateLimits.signInsPerAddress),
    deleteAccount,
    showErrorOn(codePage),
  );

  return router;
}
