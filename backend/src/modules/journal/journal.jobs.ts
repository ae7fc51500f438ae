import { lt } from 'drizzle-orm';

import type { Stores } from '../../context';
import { readClock } from '../../db/clock';
import { toKey } from './entries';
import { readJournal } from './journal.service';
import { journalEntries } from './journal.tables';

const KEPT_MS = 90 * 24 * 60 * 60_000;

export async function purgeOldJournal({ database, mediaStore }: Stores): Promise<void> {
  const now = Date.parse(await readClock(database.asOwner));
  const keptFrom = new Date(now - KEPT_MS).toISOString();

  // The files go first, because one without a row is replayed.
  for (const entry of await readJournal(mediaStore)) {
    if (entry.created_at < keptFrom) await mediaStore.remove(toKey(entry));
  }
  await database.asOwner.delete(journalEntries).where(lt(journalEntries.created_at, keptFrom));
}
