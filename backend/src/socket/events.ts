import {
  CLIENT_EVENTS,
  type ClientEvent,
  type EventInput,
  type EventResult,
} from '@tapri/contract';

import { actAs, type AsMember } from '../actor';
import type { Context } from '../context';
import { assertUncrowded } from '../crowding';
import { Refusal, toFailure } from '../errors';
import type { Turns } from '../turns';
import { countEvent, type CallerSocket } from './admission';

const MAX_EVENT_VALUES = 500;

export interface Sender {
  id: string;
  sessionId: string;
  socket: CallerSocket;
  asMember: AsMember;
}

export type EventHandlers<Events extends ClientEvent = ClientEvent> = {
  [Event in Events]: (input: EventInput<Event>, sender: Sender) => Promise<EventResult<Event>>;
};

interface EventService {
  context: Context;
  handlers: EventHandlers;
  turns: Turns;
}

type Acknowledge = (answer: unknown) => void;

/** Limits, validates and answers a member's events, one at a time and in the order they came. */
export function serveEvents(
  socket: CallerSocket,
  { context, handlers, turns }: EventService,
): void {
  const { id: sessionId, account_id: id } = socket.data;
  const sender = { id, sessionId, socket, asMember: actAs(id, context, context.realtime) };

  async function answer(event: unknown, payload: unknown): Promise<unknown> {
    await countEvent(context.rateLimits, id);
    if (!isClientEvent(event)) throw new Refusal('not_found');
    assertUncrowded(payload, MAX_EVENT_VALUES);

    return handle(handlers, event, payload, sender);
  }

  socket.onAny((event: unknown, ...parts: unknown[]) => {
    const acknowledge = parts.find(isAcknowledge);
    const payload = parts.find(part => part !== acknowledge);

    void turns
      .take(id, () => answer(event, payload))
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
