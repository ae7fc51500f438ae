import type { Share } from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';
import {
  bigint,
  index,
  jsonb,
  pgEnum,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { ME, memberRole, seesOneOf } from '../../db/policies';
import { conversations } from '../conversations/conversations.tables';
import { messages } from '../messages/messages.tables';
import { profiles } from '../profiles/profiles.tables';

export const ledgerEntryKind = pgEnum('ledger_entry_kind', ['bill', 'payment']);

/**
 * Every bill and payment. Triggers write one for each such card and for each paid mark. A payment
 * is a bill whose only share is the payee's.
 */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    /** For a card, the same as its message's. */
    id: uuid().primaryKey().defaultRandom(),
    conversation_id: uuid().notNull(),
    message_id: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    kind: ledgerEntryKind().notNull(),
    author_id: uuid()
      .notNull()
      .references(() => profiles.id),
    payer_id: uuid()
      .notNull()
      .references(() => profiles.id),
    shares: jsonb().$type<Share[]>().notNull(),
    created_at: instant().notNull(),
    cancelled_at: instant(),
  },
  table => [
    index().on(table.conversation_id, table.created_at, table.id),
    index()
      .on(table.conversation_id, table.cancelled_at)
      .where(sql`${table.cancelled_at} is not null`),
    index().on(table.message_id),
    pgPolicy('whoever sees its message sees it', {
      for: 'select',
      to: memberRole,
      using: seesOneOf(messages, eq(messages.id, table.message_id)),
    }),
  ],
);

/** The sum of a chat's ledger for each person, which a trigger keeps. Above zero, they are owed. */
export const balances = pgTable(
  'balances',
  {
    conversation_id: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    paise: bigint({ mode: 'number' }).notNull().default(0),
    bills_paid: bigint({ mode: 'number' }).notNull().default(0),
    /** The last that its owner gave in this chat. */
    upi_id: text(),
  },
  ({ conversation_id, profile_id, paise, bills_paid }) => {
    const isMine = sql`${profile_id} = ${ME} and is_member(${conversation_id})`;

    return [
      primaryKey({ columns: [conversation_id, profile_id] }),
      index().on(profile_id),
      pgPolicy('its members see every balance', {
        for: 'select',
        to: memberRole,
        using: sql`is_member(${conversation_id})`,
      }),
      pgPolicy('a member opens their own at zero', {
        for: 'insert',
        to: memberRole,
        withCheck: sql`${isMine} and ${paise} = 0 and ${bills_paid} = 0`,
      }),
      pgPolicy('a member sets their own UPI ID', { for: 'update', to: memberRole, using: isMine }),
    ];
  },
);
