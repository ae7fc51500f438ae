import type { TFunction } from 'i18next';

import type { FileSource } from '../device/media';
import type { Device } from '../device/types';
import { createApi, type Api } from '../services/api';
import { headersFor, type Credentials } from '../services/credentials';
import type { Server } from '../services/server';
import type { Socket } from '../services/socket';
import type { Log } from '../storage/log';
import { createStorage, type Storage } from '../storage/storage';
import { createScope, type Scope } from '../utils/scope';
import { createClock, type Clock } from './clock';
import { createLink, followSocket, type Link } from './link';

/** What an entry hands to the app. */
export interface Surroundings {
  device: Device;
  server: Server;
}

/** What lasts as long as the app's process, whoever is signed in. */
export interface Process extends Surroundings {
  log: Log;
  t: TFunction;
}

/** A member's ways to the server and to the phone's disk. */
export interface Connection extends Omit<Process, 'server'> {
  api: Api;
  socket: Socket;
  link: Link;
  storage: Storage;
  clock: Clock;
  /** Closes with the session. */
  scope: Scope;
  /** Authorises a path on the server, for what fetches by itself, such as a player. */
  sourceOf(path: string): FileSource;
  /** Calls `listener` after each reconnect, and each return to the foreground. */
  onResume(listener: () => void): void;
}

export function createConnection(
  { device, server, log, t }: Process,
  credentials: Credentials,
): Connection {
  const scope = createScope();
  const socket = server.createSocket(credentials);
  const storage = createStorage(device.storage, log);
  const headers = headersFor(credentials);

  return {
    device,
    log,
    t,
    scope,
    socket,
    storage,
    link: createLink(),
    api: createApi(server, credentials),
    clock: createClock(storage, log),
    sourceOf: path => ({ uri: server.url + path, headers }),
    onResume(listener) {
      scope.onClose(socket.onConnect(listener));
      scope.onClose(device.lifecycle.subscribe(({ isInFront }) => isInFront && listener()));
    },
  };
}

/** Android stops timers in the background, so the socket's own backoff is not enough. */
export function stayConnected({ device, socket, link, scope }: Connection): void {
  scope.onClose(
    device.network.subscribe((network, before) => {
      const hasChanged = network.isOnline !== before.isOnline || network.kind !== before.kind;
      const hasRecovered = before.lacksInternet && !network.lacksInternet;

      if (hasChanged || (hasRecovered && !socket.isConnected())) socket.reconnect();
    }),
  );
  scope.onClose(
    device.lifecycle.subscribe(({ isInFront }) => {
      if (isInFront && !socket.isConnected()) socket.reconnect();
    }),
  );

  followSocket(link, socket, scope);
  socket.reconnect();
}
