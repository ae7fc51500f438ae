import * as z from 'zod';

import type { HistoryKey } from '../keys';
import type { Storage } from '../storage';
import { toFormat2 } from './toFormat2';

/** Each must be safe to run again, because the app can be killed in the middle of one. */
type Migration = (storage: Storage, history: Storage<HistoryKey>) => Promise<void>;

/** The first turns format 1 into format 2. A released one is never edited. */
const MIGRATIONS: Migration[] = [toFormat2];

export const FORMAT = MIGRATIONS.length + 1;

export async function migrate(storage: Storage, history: Storage<HistoryKey>): Promise<void> {
  // Format 1 did not name itself.
  let format = (await storage.read('format', z.int())) ?? 1;

  for (const migration of MIGRATIONS.slice(format - 1)) {
    await migration(storage, history);
    await storage.write('format', ++format);
  }
}
