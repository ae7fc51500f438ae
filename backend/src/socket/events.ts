import {
  CLIENT_EVENTS,
  type ClientEvent,
  type EventInput,
  type EventResult,
} from '@tapri/contract';
import { Mutex } from 'es-toolkit';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Socket } from 'socket.io';

import { actAs, type AsMember } from '../actor';
import type { Context } from '../context';
import { Refusal, toFailure } from '../errors';
import type { Session } from '../modules/auth/sessions.service';

interface Sender {
  id: string;
  sessionId: string;
  asMember: AsMember;
}

export type EventHandlers<Events extends ClientEvent = ClientEvent> = {
  [Event in Events]: (input: EventInput<Event>, sender: Sender) => Promise<EventResult<Event>>;
};

interface EventService {
  context: Context;
  handlers: EventHandlers;
  limiter: RateLimiterAbstract;
}

type Acknowledge = (answer: unknown) => void;

/** Limits, validates and answers a socket's events, one at a time and in the order they came. */
export function serveEvents(
  socket: Socket,
  { id: sessionId, account_id: memberId }: Session,
  { context, handlers, limiter }: EventService,
): void {
  const sender = {
    id: memberId,
    sessionId,
    asMember: actAs(memberId, context, context.realtime),
  };
  const turn = new Mutex();

  async function answer(event: unknown, payload: unknown): Promise<unknown> {
    await limiter.consume(memberId).catch(() => {
      throw new Refusal('rate_limited');
    });
    if (!isClientEvent(event)) throw new Refusal('not_found');

    await turn.acquire();
    try {
      return await handle(handlers, event, payload, sender);
    } finally {
      turn.release();
    }
  }

  socket.onAny((event: unknown, ...parts: unknown[]) => {
    const acknowledge = parts.find(isAcknowledge);
    const payload = parts.find(part => part !== acknowledge);

    void answer(event, payload)
      .catch((error: unknown) => toFailure(error, context.logger))
      .then(acknowledge);
  });
}

function handle<Event extends ClientEvent>(
  handlers: EventHandlers,
  event: Event,
  payload: unknown,
  sender: Sender,
): Promise<EventResult<Event>> {
  return handlers[event](CLIENT_EVENTS[event].input.parse(payload), sender);
}

function isClientEvent(event: unknown): event is ClientEvent {
  return typeof event === 'string' && Object.hasOwn(CLIENT_EVENTS, event);
}

function isAcknowledge(part: unknown): part is Acknowledge {
  return typeof part === 'function';
}
