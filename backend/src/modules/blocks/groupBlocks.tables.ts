import { sql } from 'drizzle-orm';
import { index, pgPolicy, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { conversations } from '../conversations/conversations.tables';
import { profiles } from '../profiles/profiles.tables';

/** Nobody can add the member to this group again. They can still join it by its link. */
export const groupBlocks = pgTable(
  'group_blocks',
  {
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    conversation_id: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    created_at: instant().notNull().default(NOW),
  },
  ({ profile_id, conversation_id }) => [
    primaryKey({ columns: [conversation_id, profile_id] }),
    index().on(profile_id),
    pgPolicy('only its owner', { to: memberRole, using: sql`${profile_id} = ${ME}` }),
  ],
);
