import { onlineManager, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { throttle } from 'es-toolkit';
import * as z from 'zod';

import { isTemporary } from '../services/apiError';
import type { AccountStorage } from './accountStorage';

const STORAGE_KEY = 'queries';
const SAVE_INTERVAL_MS = 1000;

/** Spread into a query's options to keep its data on the phone for offline use. */
export const KEPT_OFFLINE = { meta: { isKeptOffline: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request fails when offline instead of waiting. Whatever must wait has an outbox.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 30_000,
        retry: (tries, error) => tries < 1 && isTemporary(error) && onlineManager.isOnline(),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function persistOptionsFor(
  storage: AccountStorage,
  appVersion: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    maxAge: Infinity,
    // Saved queries are not parsed again, so another version's may have the wrong shape.
    buster: appVersion,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isKeptOffline === true && query.state.data !== undefined,
    },
    persister: {
      persistClient: throttle(
        (client: PersistedClient) => void storage.write(STORAGE_KEY, client),
        SAVE_INTERVAL_MS,
      ),
      restoreClient: async () =>
        (await storage.read(STORAGE_KEY, z.custom<PersistedClient>())) ?? undefined,
      removeClient: () => storage.remove(STORAGE_KEY),
    },
  };
}
