import { setImmediate as nextTurn } from 'node:timers/promises';

import { limitAsync, once } from 'es-toolkit';
import type { DefaultEventsMap, ExtendedError, ServerOptions, Socket } from 'socket.io';

import { CONNECTIONS } from '../config/inFlight';
import type { Context } from '../context';
import { Refusal, toFailure } from '../errors';
import type { Session } from '../modules/auth/sessions.service';

export type Caller = Pick<Session, 'id' | 'account_id'>;

export type CallerSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;

type Middleware = (socket: Socket, next: (error?: ExtendedError) => void) => void;

/**
 * Opens one WebSocket in each turn of the event loop. Thousands in a single turn would hold up
 * those who are already connected.
 */
export function onePerTurn(): ServerOptions['allowRequest'] {
  const waitInLine = limitAsync(() => nextTurn(), 1);

  return (_request, answer) => void waitInLine().then(() => answer(null, true));
}

/** Lets in those whom `identify` knows, up to their limits, and leaves the caller in `socket.data`. */
export function admitting(
  identify: (socket: Socket) => Promise<Caller>,
  { logger, rateLimits }: Context,
): Middleware {
  /** By the id of a session or a member. Rooms would not count the handshakes under way. */
  const counts = new Map<string, number>();
  const countOf = (key: string): number => counts.get(key) ?? 0;

  function count({ id, account_id }: Caller, change: number): void {
    for (const key of [id, account_id]) {
      counts.set(key, countOf(key) + change);
      if (countOf(key) === 0) counts.delete(key);
    }
  }

  async function admit(socket: Socket): Promise<void> {
    const caller = await identify(socket);
    await countEvent(rateLimits, caller.account_id);
    if (socket.conn.readyState === 'closed') return;

    const isFull =
      countOf(caller.id) >= CONNECTIONS.perSession ||
      countOf(caller.account_id) >= CONNECTIONS.perMember;
    if (isFull) throw new Refusal('rate_limited');

    socket.data = caller;
    count(caller, 1);
    onceOver(socket, () => count(caller, -1));
  }

  return (socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const failure = toFailure(error, logger);

        // A client gives up after a refusal, but keeps trying after a closed connection.
        if (error instanceof Refusal) next(Object.assign(error, { data: failure }));
        else socket.conn.close();
      },
    );
  };
}

export async function countEvent(limits: Context['rateLimits'], memberId: string): Promise<void> {
  await limits.eventsPerMember.consume(memberId).catch(() => {
    throw new Refusal('rate_limited');
  });
}

/** A socket that never finishes its handshake has no `disconnect`. */
function onceOver(socket: Socket, listener: () => void): void {
  const end = once(() => {
    socket.conn.off('close', end);
    listener();
  });

  socket.conn.on('close', end);
  socket.on('disconnect', end);
}
