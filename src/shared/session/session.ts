import type { QueryClient } from '@tanstack/react-query';
import type { Profile } from '@tapri/contract';

import type { Device } from '../device/types';
import { createApi, type Api } from '../services/api';
import type { Credentials } from '../services/credentials';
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
    async close() {
      for (const stop of stopWatching) stop();
      socket.close();
      await storage.close();
      queryClient.clear();
    },
  };
}
