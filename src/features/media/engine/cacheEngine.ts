import { matchQuery } from '@tanstack/react-query';
import { sortBy, sumBy } from 'es-toolkit';

import { DOWNLOADS_KEY, forgetDownloads } from '@shared/services/downloads';
import type { Engine, Session } from '@shared/session/session';

export const MAX_CACHE_BYTES = 500 * 1024 * 1024;
// Measuring reads every folder of the cache, so it is not done after each picture.
export const TRIM_DELAY_MS = 60_000;

/** Keeps the one download cache within its size, by erasing what was used longest ago. */
export function createCacheEngine(session: Session): Engine {
  const { device, queryClient, scope, log } = session;
  let isTrimDue = false;

  async function trim(): Promise<void> {
    isTrimDue = false;
    const held = await device.files.listDownloads();
    let excess = sumBy(held, file => file.bytes) - MAX_CACHE_BYTES;

    for (const { id, bytes } of sortBy(held, ['usedAt'])) {
      if (excess <= 0) return;

      await forgetDownloads(session, id);
      excess -= bytes;
    }
  }

  function trimSoon(): void {
    if (isTrimDue) return;

    isTrimDue = true;
    scope.schedule(
      trim,
      TRIM_DELAY_MS,
      () => void trim().catch(log.failureOf('trimming downloads')),
    );
  }

  return {
    start() {
      scope.onClose(
        queryClient.getQueryCache().subscribe(({ type, query }) => {
          if (type === 'updated' && matchQuery({ queryKey: [DOWNLOADS_KEY] }, query)) trimSoon();
        }),
      );
    },
  };
}
