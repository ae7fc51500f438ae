import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import { assertAppIsServed } from '../appVersion';
import type { Context } from '../context';
import { Refusal, toFailure } from '../errors';
import type { Session } from '../modules/auth/sessions.service';
import { callsEvents } from '../modules/calls/calls.socket';
import { conversationsEvents } from '../modules/conversations/conversations.socket';
import { messagesEvents } from '../modules/messages/messages.socket';
import { presenceEvents } from '../modules/presence/presence.socket';
import { receiptsEvents } from '../modules/receipts/receipts.socket';
import { serveEvents, type EventHandlers } from './events';

type MemberSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Session>;

/** Lets signed-in members connect, and serves their events. */
export function acceptMembers(io: Server, context: Context): void {
  const limiter = context.rateLimits.eventsPerMember;

  const handlers: EventHandlers = {
    ...messagesEvents(context),
    ...conversationsEvents,
    ...receiptsEvents(context),
    ...presenceEvents(context),
    ...callsEvents(context),
  };

  async function admit(socket: MemberSocket): Promise<void> {
    assertAppIsServed(context, socket.handshake.auth.app_version);
    const session = await context.authenticate(socket.handshake.auth.token);

    if (!session.has_profile) throw new Refusal('profile_required');
    socket.data = session;
  }

  io.use((socket: MemberSocket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const failure = toFailure(error, context.logger);

        // A client gives up after a refusal, but keeps trying after a closed connection.
        if (error instanceof Refusal) next(Object.assign(error, { data: failure }));
        else socket.conn.close();
      },
    );
  });

  io.on('connection', (socket: MemberSocket) => {
    const { id, account_id } = socket.data;

    void socket.join([account_id, id]);
    serveEvents(socket, socket.data, { context, handlers, limiter });

    // A sign-out during the handshake finds no socket in the session's room to close.
    admit(socket).catch(() => socket.conn.close());
  });
}
