import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { MediaStore } from '../../adapters/mediaStore';
import { describeError } from '../../config/logger';
import type { Stores } from '../../context';
import type { Queries } from '../../db/database';
import { isAnyOf } from '../../db/rows';
import { fromKey, JOURNAL_FOLDER, toKey, type JournalEntry, type SavedEntry } from './entries';
import { journalEntries } from './journal.tables';

/** Adds an entry to the transaction that it tells of. Give its id to `saveEntries` after that. */
export async function addEntry(db: Queries, entry: JournalEntry): Promise<string> {
  const id = randomUUID();

  await db.insert(journalEntries).values({ id, unsaved: entry });
  return id;
}

/** What is done stays done when the store is away, and a job saves its entry later. */
export async function saveEntries(stores: Stores, ids: string[]): Promise<void> {
  if (ids.length === 0) return;

  await saveUnsaved(stores, isAnyOf(journalEntries.id, ids)).catch((error: unknown) =>
    stores.logger.error('journal not saved', describeError(error)),
  );
}

/** For the owner's work, once it is done. A member's work has `me.record`. */
export async function record(stores: Stores, ...entry: JournalEntry): Promise<void> {
  await saveEntries(stores, [await addEntry(stores.database.asOwner, entry)]);
}

export async function saveUnsaved({ database, mediaStore }: Stores, filter?: SQL): Promise<void> {
  const db = database.asOwner;
  const rows = await db
    .select()
    .from(journalEntries)
    .where(and(isNotNull(journalEntries.unsaved), filter));

  for (const row of rows) {
    await mediaStore.write(toKey({ ...row, parts: row.unsaved ?? [] }), Readable.from([]));
    await db.update(journalEntries).set({ unsaved: null }).where(eq(journalEntries.id, row.id));
  }
}

/** Oldest first. */
export async function readJournal(store: MediaStore, since?: string): Promise<SavedEntry[]> {
  const keys = await store.list(JOURNAL_FOLDER, since && JOURNAL_FOLDER + Date.parse(since));

  return keys.sort().flatMap(key => fromKey(key) ?? []);
}
