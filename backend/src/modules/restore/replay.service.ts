import { gte, max } from 'drizzle-orm';

import type { Stores } from '../../context';
import type { Database } from '../../db/database';
import { Refusal } from '../../errors';
import type { JournalKind, SavedEntry } from '../journal/entries';
import { readJournal } from '../journal/journal.service';
import { journalEntries } from '../journal/journal.tables';
import { REPLAYS } from './replays';

// Entries commit a little out of order, but never by this much.
const OVERLAP_MS = 60 * 60_000;

const { id, created_at } = journalEntries;

/** Does again what the journal holds and the database lacks, which is nothing unless it was restored. */
export async function replayJournal({ database, mediaStore, logger }: Stores): Promise<void> {
  const db = database.asOwner;
  const [newest] = await db.select({ time: max(created_at) }).from(journalEntries);
  const since = new Date(newest?.time ? Date.parse(newest.time) - OVERLAP_MS : 0).toISOString();

  const recent = await readJournal(mediaStore, since);
  const known = await db.select({ id }).from(journalEntries).where(gte(created_at, since));
  const knownIds = new Set(known.map(row => row.id));
  const missed = recent.filter(entry => !knownIds.has(entry.id));

  for (const entry of missed) await replayOnce(database, entry);
  if (missed.length > 0) logger.info('journal replayed', { entries: missed.length });
}

/** The new row holds back a second process until this one has finished with the entry. */
function replayOnce(database: Database, { parts, ...row }: SavedEntry): Promise<void> {
  return database.inTransaction(async db => {
    const { rowCount } = await db.insert(journalEntries).values(row).onConflictDoNothing();

    if (rowCount) await replay(database, parts).catch(skipIfRefused);
  });
}

async function replay(database: Database, [kind = '', ...ids]: string[]): Promise<void> {
  if (!isKnown(kind)) throw new Error(`The journal holds "${kind}", which needs a newer release.`);

  await REPLAYS[kind](database, ...ids);
}

function isKnown(kind: string): kind is JournalKind {
  return Object.hasOwn(REPLAYS, kind);
}

/** What the entry names may be newer than the backup. */
function skipIfRefused(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}
