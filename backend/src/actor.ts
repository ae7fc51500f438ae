import type { PgTransactionConfig } from 'drizzle-orm/pg-core';

import type { Database, Queries } from './db/database';
import type { BuildOnce } from './db/preparingDrizzle';
import type { Realtime } from './socket/realtime';

/** The member on whose behalf a service works, for the length of one transaction. */
export interface Actor {
  id: string;
  /** Sees and changes only what the access rules allow this member. */
  db: Queries;
  /** Its queries run in the same transaction as `db`'s. */
  buildOnce: BuildOnce;
  /** Sends an event to members' devices once the transaction has committed. */
  emit: Realtime['emit'];
}

export type AsMember = <Result>(
  work: (me: Actor) => Promise<Result>,
  config?: PgTransactionConfig,
) => Promise<Result>;

export function actAs(id: string, database: Database, realtime: Pick<Realtime, 'emit'>): AsMember {
  return async (work, config) => {
    const events: Parameters<Realtime['emit']>[] = [];
    const emit: Realtime['emit'] = (...event) => events.push(event);

    const result = await database.asMember(
      id,
      (db, buildOnce) => work({ id, db, buildOnce, emit }),
      config,
    );

    for (const event of events) realtime.emit(...event);
    return result;
  };
}
