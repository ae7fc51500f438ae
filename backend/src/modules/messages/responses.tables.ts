import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgPolicy,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { profiles } from '../profiles/profiles.tables';
import { messages } from './messages.tables';

/** Raise the conversation's revision before writing here. A trigger gives it to the message. */
export const messageResponses = pgTable(
  'message_responses',
  {
    message_id: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    emoji: text(),
    paid: boolean().notNull().default(false),
    /** Indexes of a poll's options or of a plan's answers. Null for none. */
    choices: smallint().array(),
    responded_at: instant().notNull().default(NOW),
  },
  table => {
    const seesMessage = sql`exists (select from ${messages} where ${messages.id} = ${table.message_id})`;

    return [
      primaryKey({ columns: [table.message_id, table.profile_id] }),
      index().on(table.profile_id),
      pgPolicy('whoever sees a message sees its responses', {
        for: 'select',
        to: memberRole,
        using: seesMessage,
      }),
      pgPolicy('members respond in their own name to what they see', {
        for: 'insert',
        to: memberRole,
        withCheck: sql`${table.profile_id} = ${ME} and ${seesMessage}`,
      }),
      pgPolicy('its owner changes it', {
        for: 'update',
        to: memberRole,
        using: sql`${table.profile_id} = ${ME} and ${seesMessage}`,
      }),
    ];
  },
);
