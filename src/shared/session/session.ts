import type { QueryClient } from '@tanstack/react-query';
import type { Profile } from '@tapri/contract';

import type { FileSource } from '../device/media';
import type { Device } from '../device/types';
import { createApi, type Api } from '../services/api';
import { headersFor, type Credentials } from '../services/credentials';
import type { Server } from '../services/server';
import type { Socket } from '../services/socket';
import { createAccountStorage, type AccountStorage } from './accountStorage';
import { createQueryClient } from './queryClient';

/** What an entry hands to the app. */
export interface Surroundings {
  device: Device;
  server: Server;
}

/** Everything that belongs to one signed-in member. Built at sign-in and dropped at sign-out. */
export interface Session {
  memberId: string;
  profileAtSignIn: Profile;
  api: Api;
  socket: Socket;
  storage: AccountStorage;
  queryClient: QueryClient;
  /** Authorises a path on the server, for what fetches by itself, such as a player. */
  sourceOf(path: string): FileSource;
  close(): Promise<void>;
}

export function openSession(
  { device, server }: Surroundings,
  credentials: Credentials,
  profile: Profile,
): Session {
  const socket = server.createSocket(credentials);
  const storage = createAccountStorage(device.storage);
  const queryClient = createQueryClient();
  const headers = headersFor(credentials);

  // Android stops timers in the background, so the socket's own backoff is not enough.
  const stopWatching = [
    device.network.subscribe((network, before) => {
      if (network.isOnline !== before.isOnline || network.kind !== before.kind) socket.reconnect();
    }),
    device.lifecycle.subscribe(({ isInFront }) => {
      if (isInFront && !socket.isConnected()) socket.reconnect();
    }),
  ];
  socket.reconnect();

  return {
    memberId: profile.id,
    profileAtSignIn: profile,
    api: createApi(server, credentials),
    socket,
    storage,
    queryClient,
    sourceOf: path => ({ uri: server.url + path, headers }),
    async close() {
      for (const stop of stopWatching) stop();
      socket.close();
      await storage.close();
      queryClient.clear();
    },
  };
}
