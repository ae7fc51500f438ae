import { ERRORS } from '@tapri/contract';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import * as z from 'zod';

import type { Logger } from '../config/logger';
import { Refusal, toFailure } from '../errors';

/** What Express throws for a path or a body that it cannot read. */
const unreadableRequestSchema = z.object({ status: z.int().min(400).max(499) });

export const refuseUnknownRoute: RequestHandler = () => {
  throw new Refusal('not_found');
};

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const failure = toFailure(refusalFromExpress(error) ?? error, logger);

    const { code, retry_after_s } = failure.error;
    if (response.headersSent) return void response.destroy();

    if (retry_after_s || code === 'rate_limited')
      response.set('Retry-After', String(retry_after_s ?? 1));
    response.status(ERRORS[code].status).json(failure);
  };
}

function refusalFromExpress(error: unknown): Refusal | null {
  const unreadable = unreadableRequestSchema.safeParse(error);
  if (!unreadable.success) return null;

  return new Refusal(unreadable.data.status === 413 ? 'request_too_large' : 'malformed_request');
}
