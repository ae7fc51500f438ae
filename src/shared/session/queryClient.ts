import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { isTemporary } from '../services/apiError';
import type { Connection } from './connection';

/** Spread into a query's options to keep its data, or a list's first page, for offline use. */
export const KEPT_OFFLINE = { meta: { isKeptOffline: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request fails when offline instead of waiting. Whatever must wait goes in the outbox.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: () => focusManager.isFocused(),
        staleTime: 30_000,
        retry: (tries, error) => tries < 1 && isTemporary(error) && onlineManager.isOnline(),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** React Query refetches what is stale when the network or the app comes back. */
export function followDevice({ device: { network, lifecycle }, scope }: Connection): void {
  function report(): void {
    onlineManager.setOnline(network.getState().isOnline);
    focusManager.setFocused(lifecycle.getState().isInFront);
  }

  report();
  scope.onClose(network.subscribe(report));
  scope.onClose(lifecycle.subscribe(report));
}
