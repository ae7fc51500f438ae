import { sql } from 'drizzle-orm';
import { boolean, index, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { sessions } from '../auth/auth.tables';
import { profiles } from '../profiles/profiles.tables';

export const UNIQUE_TOKEN = 'device_tokens_token_unique';

/** A credential like a session: it has no policy and no grant, and `token` holds only a hash. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    session_id: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(UNIQUE_TOKEN),
    platform: text().notNull(),
    registered_at: instant().notNull().default(NOW),
  },
  table => [index().on(table.profile_id)],
).enableRLS();

/** A member has a row once they have changed something. Until then everything is on. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    profile_id: uuid()
      .primaryKey()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    messages: boolean().notNull().default(true),
    calls: boolean().notNull().default(true),
    activity: boolean().notNull().default(true),
    show_previews: boolean().notNull().default(true),
  },
  table => [
    pgPolicy('only their owner sees and sets them', {
      to: memberRole,
      using: sql`${table.profile_id} = ${ME}`,
    }),
  ],
);
