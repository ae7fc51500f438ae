import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Router } from 'express';
import { Server as SocketServer } from 'socket.io';

import { createApp } from './app';
import type { Context, ServerOptions } from './context';
import { watchCallDeadlines } from './modules/calls/deadlines.service';
import { withPushes } from './modules/notifications/notifications.socket';
import { acceptMembers } from './socket/gateway';
import { createRealtime } from './socket/realtime';

const MAX_EVENT_BYTES = 256 * 1024;

export interface Server {
  /** Resolves with the port, which the system picks when `port` is 0. */
  listen(port: number, host: string): Promise<number>;
  close(): Promise<void>;
}

/** `entryRouters` are an entry's own additions, and see each request before the API does. */
export function createServer(options: ServerOptions, entryRouters: Router[] = []): Server {
  const io = new SocketServer({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
  });
  const context: Context = { ...options, realtime: withPushes(createRealtime(io), io, options) };
  const httpServer = http.createServer(createApp(context, entryRouters));

  io.attach(httpServer);
  acceptMembers(io, context);
  const stopWatchingCalls = watchCallDeadlines(context);

  return {
    async listen(port, host) {
      await once(httpServer.listen(port, host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      await stopWatchingCalls();
      await io.close();
    },
  };
}
