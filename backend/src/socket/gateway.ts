import type { Server, Socket } from 'socket.io';

import { assertAppIsServed } from '../appVersion';
import { IN_FLIGHT } from '../config/inFlight';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { callsEvents } from '../modules/calls/calls.socket';
import { conversationsEvents } from '../modules/conversations/conversations.socket';
import { notificationsEvents } from '../modules/notifications/notifications.socket';
import { presenceEvents } from '../modules/presence/presence.socket';
import { receiptsEvents } from '../modules/receipts/receipts.socket';
import { messagesEvents } from '../modules/sending/sending.socket';
import { createTurns } from '../turns';
import { admitting, type Caller, type CallerSocket } from './admission';
import { serveEvents, type EventHandlers } from './events';
import { inFrontRoomOf } from './realtime';

/** Lets signed-in members connect, and serves their events. */
export function acceptMembers(io: Server, context: Context): void {
  const turns = createTurns(IN_FLIGHT.events);

  const handlers: EventHandlers = {
    ...messagesEvents(context),
    ...conversationsEvents,
    ...receiptsEvents(context),
    ...presenceEvents(context),
    ...callsEvents(context),
    ...notificationsEvents(context),
  };

  async function identify(socket: Socket): Promise<Caller> {
    assertAppIsServed(context, socket.handshake.auth.app_version);
    const session = await context.authenticate(socket.handshake.auth.token);

    if (!session.has_profile) throw new Refusal('profile_required');
    if (session.is_suspended) throw new Refusal('suspended');
    return session;
  }

  io.use(admitting(identify, context));

  io.on('connection', (socket: CallerSocket) => {
    const { id, account_id } = socket.data;

    void socket.join([account_id, id, inFrontRoomOf(account_id)]);
    serveEvents(socket, { context, handlers, turns });

    // A sign-out during the handshake finds no socket in the session's room to close.
    identify(socket).catch(() => socket.conn.close());
  });
}
