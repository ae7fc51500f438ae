import { once } from 'node:events';
import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { mapValues } from 'es-toolkit';
import type { Router } from 'express';
import { Server as SocketServer } from 'socket.io';

import { createApp } from './app';
import type { Context, ServerOptions } from './context';
import { everySecond } from './everySecond';
import { prepareAuthenticate } from './modules/auth/sessions.service';
import { watchCallDeadlines } from './modules/calls/deadlines.service';
import { fillInWords } from './modules/messages/words.service';
import { announceActions } from './modules/moderation/announcements.service';
import { acceptPushChannels } from './modules/notifications/notifications.socket';
import { createPusher } from './modules/notifications/pusher';
import { replayJournal } from './modules/restore/replay.service';
import { onePerTurn } from './socket/admission';
import { acceptMembers } from './socket/gateway';
import { createRealtime } from './socket/realtime';
import { reconnectEveryone } from './socket/reconnect';

const MAX_EVENT_BYTES = 256 * 1024;
// This is most of what an idle phone spends. It must be short enough to keep a seat in a call.
const HEARTBEAT_MS = 30_000;
// After a restart every phone reconnects at once, and the default of 511 would turn many away.
const WAITING_CONNECTIONS = 4096;

// Time for 100 MB over a slow mobile network.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
// The proxy must close an idle connection first, or a request sent just then would fail.
const KEEP_ALIVE_MS = 75_000;

export interface Server {
  http: HttpServer;
  io: SocketServer;
  /** Resolves with the port, which the system picks when `port` is 0. */
  listen(port: number, host: string): Promise<number>;
  /** Stops listening, sends phones away to reconnect, and waits for the requests under way. */
  close(): Promise<void>;
}

/** `entryRouters` are an entry's own additions, and see each request before the API does. */
export function createServer(options: ServerOptions, entryRouters: Router[] = []): Server {
  const { cluster } = options;
  const io = new SocketServer({
    ...cluster.socketOptions,
    transports: ['websocket'],
    serveClient: false,
    allowRequest: onePerTurn(),
    pingInterval: HEARTBEAT_MS,
    maxHttpBufferSize: MAX_EVENT_BYTES,
  });
  const pusher = createPusher(options);
  const context: Context = {
    ...options,
    rateLimits: mapValues(options.rateLimits, (limit, name) => cluster.createLimiter(limit, name)),
    authenticate: prepareAuthenticate(options.database),
    realtime: createRealtime(io, pusher.push),
    pusher,
  };
  const http = createHttpServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_MS },
    createApp(context, entryRouters),
  );

  io.attach(http);
  acceptMembers(io, context);
  acceptPushChannels(io, context);
  cluster.onEventsLost(() => reconnectEveryone(io.sockets));
  const stopWatchingCalls = watchCallDeadlines(context);
  const stopAnnouncing = everySecond('announcement', options.logger, () =>
    announceActions(context),
  );

  return {
    http,
    io,
    async listen(port, host) {
      await replayJournal(options);
      await fillInWords(options.database.asOwner);
      await once(http.listen(port, host, WAITING_CONNECTIONS), 'listening');
      return (http.address() as AddressInfo).port;
    },
    async close() {
      stopKeepingAlive(http);
      await Promise.all([stopWatchingCalls(), stopAnnouncing(), io.close()]);
    },
  };
}

function stopKeepingAlive(http: HttpServer): void {
  http.keepAliveTimeout = 1;
  http.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
}
