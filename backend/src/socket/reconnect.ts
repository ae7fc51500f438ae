import type { Namespace } from 'socket.io';

const RECONNECTS_PER_SECOND = 200;

/**
 * Closes every connection, a few at a time. Each phone comes back by itself, proves its session
 * again and catches up.
 */
export function reconnectEveryone({ sockets }: Namespace): void {
  [...sockets.values()].forEach((socket, place) => {
    setTimeout(() => socket.conn.close(), (place * 1000) / RECONNECTS_PER_SECOND);
  });
}
