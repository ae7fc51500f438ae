import type { PgInsertValue } from 'drizzle-orm/pg-core';

import type { Stores } from '../../context';
import type { Queries } from '../../db/database';
import { firstOrNotFound } from '../../db/rows';
import type { JournalEntry } from '../journal/entries';
import { addEntry, saveEntries } from '../journal/journal.service';
import { actions, type Action } from './actions.tables';

export type Signature = { moderator_id: string } | { operator: string };

/** A moderator or the operator, for the length of one transaction. No access rule binds `db`. */
export interface Official {
  db: Queries;
  signature: Signature;
  /** Notes in the journal something that a restore must not undo. */
  record: (...entry: JournalEntry) => Promise<void>;
}

export async function actOfficially<Result>(
  stores: Stores,
  signature: Signature,
  work: (official: Official) => Promise<Result>,
): Promise<Result> {
  const entryIds: string[] = [];
  const toOfficial = (db: Queries): Official => ({
    db,
    signature,
    record: async (...entry) => void entryIds.push(await addEntry(db, entry)),
  });

  const result = await stores.database.inTransaction(db => work(toOfficial(db)));

  await saveEntries(stores, entryIds);
  return result;
}

export function logAction(
  { db, signature }: Official,
  action: PgInsertValue<typeof actions>,
): Promise<Action> {
  return db
    .insert(actions)
    .values({ ...action, ...signature })
    .returning()
    .then(firstOrNotFound);
}
