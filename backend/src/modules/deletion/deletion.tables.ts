import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';

/** A deleted account that the purge job has yet to finish. It has no policy and no grant. */
export const pendingPurges = pgTable('pending_purges', {
  profile_id: uuid().primaryKey(),
  deleted_at: instant().notNull().default(NOW),
}).enableRLS();
