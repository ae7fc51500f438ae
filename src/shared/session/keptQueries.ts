import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { tileSchema } from '@tapri/contract';
import { orderBy } from 'es-toolkit';
import * as z from 'zod';

import type { Connection } from './connection';
import { KEPT_OFFLINE } from './queryClient';

const MAX_KEPT_QUERIES = 200;

/**
 * These stay for as long as they can be parsed, through updates of the app and past the limit.
 * Without its tiles, Home could not open what works offline.
 */
const LASTING_QUERIES = new Map<string, z.ZodType>([[hashKey(['tiles']), z.array(tileSchema)]]);

const keptQuerySchema = z.object({
  /** Most saved data is not parsed again, and another version's may have the wrong shape. */
  appVersion: z.string(),
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
});

const pagesSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** Restores the queries that are `KEPT_OFFLINE`, and from then on saves each when it changes. */
export async function keepQueries(
  { storage, device, scope, log }: Connection,
  client: QueryClient,
): Promise<void> {
  const { appVersion } = device.info;
  const cache = client.getQueryCache();
  const keyOf = (queryKey: QueryKey): `query:${string}` => `query:${hashKey(queryKey)}`;

  function forget(queryKey: QueryKey): void {
    storage.remove(keyOf(queryKey)).catch(log.failureOf('removing a query'));
  }

  function save(queryKey: QueryKey): void {
    const state = client.getQueryState(queryKey);
    const data = firstPageOf(state?.data);

    storage
      .write(keyOf(queryKey), { appVersion, queryKey, updatedAt: state?.dataUpdatedAt, data })
      .catch(log.failureOf('saving a query'));
  }

  const kept = await storage.readAll('query:', keptQuerySchema);
  orderBy(kept, ['updatedAt'], ['desc']).forEach(({ queryKey, updatedAt, ...query }, place) => {
    const isCurrent = query.appVersion === appVersion && place < MAX_KEPT_QUERIES;
    const isLasting = LASTING_QUERIES.get(hashKey(queryKey))?.safeParse(query.data).success;
    if (!isCurrent && !isLasting) return forget(queryKey);

    cache.build(client, { ...KEPT_OFFLINE, queryKey });
    client.setQueryData(queryKey, query.data, { updatedAt });
  });

  scope.onClose(
    cache.subscribe(event => {
      const queryKey = event.query.queryKey as QueryKey;
      if (event.query.meta !== KEPT_OFFLINE.meta) return;

      if (event.type === 'removed') forget(queryKey);
      if (event.type === 'updated' && event.action.type === 'success') save(queryKey);
    }),
  );
}

function firstPageOf(data: unknown): unknown {
  const list = pagesSchema.safeParse(data).data;

  return list ? { pages: list.pages.slice(0, 1), pageParams: [null] } : data;
}
