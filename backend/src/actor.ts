import type { PgTransactionConfig } from 'drizzle-orm/pg-core';

import type { Stores } from './context';
import type { GetPrepared, Queries } from './db/database';
import type { JournalEntry } from './modules/journal/entries';
import { addEntry, saveEntries } from './modules/journal/journal.service';
import type { Realtime } from './socket/realtime';

/** The member on whose behalf a service works, for the length of one transaction. */
export interface Actor {
  id: string;
  /** Sees and changes only what the access rules allow this member. */
  db: Queries;
  /** Its queries run in the same transaction as `db`'s. */
  prepared: GetPrepared;
  /** When the transaction began, by the database's clock. */
  startedAt: string;
  /** Sends an event to members' devices once the transaction has committed. */
  emit: Realtime['emit'];
  /** Notes in the journal something that a restore must not undo. */
  record: (...entry: JournalEntry) => Promise<void>;
}

export type AsMember = <Result>(
  work: (me: Actor) => Promise<Result>,
  config?: PgTransactionConfig,
) => Promise<Result>;

export function actAs(id: string, stores: Stores, realtime: Pick<Realtime, 'emit'>): AsMember {
  return async (work, config) => {
    const events: Parameters<Realtime['emit']>[] = [];
    const entryIds: string[] = [];

    const toActor = (db: Queries, prepared: GetPrepared, startedAt: string): Actor => ({
      id,
      db,
      prepared,
      startedAt,
      emit: (...event) => events.push(event),
      record: async (...entry) => void entryIds.push(await addEntry(db, entry)),
    });
    const result = await stores.database.asMember(id, (...lent) => work(toActor(...lent)), config);

    for (const event of events) realtime.emit(...event);
    await saveEntries(stores, entryIds);
    return result;
  };
}
