import { once } from 'node:events';

import type { RequestHandler } from 'express';

import { assertUncrowded } from '../crowding';
import { createTurns, type TurnLimit } from '../turns';

const MAX_BODY_VALUES = 7000;

/** Has each member's requests wait for that member's own. */
export function takeTurns(limit: TurnLimit): RequestHandler {
  const turns = createTurns(limit);

  return (request, response, next) =>
    turns.take(request.session.account_id, async () => {
      if (response.closed) return;

      next();
      await once(response, 'close');
    });
}

export const refuseCrowdedBody: RequestHandler = (request, _response, next) => {
  assertUncrowded(request.body, MAX_BODY_VALUES);
  next();
};
