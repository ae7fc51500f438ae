import type { Card, ChatMention, Notice } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { conversations, members } from '../conversations/conversations.tables';
import { attachments } from '../media/media.tables';
import { profiles } from '../profiles/profiles.tables';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversation_id: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    sender_id: uuid()
      .notNull()
      .references(() => profiles.id),
    client_id: uuid().notNull(),
    body: text(),
    /** What a search finds it by. Too many for an index entry go in `long_words` instead. */
    words: text(),
    long_words: text(),
    reply_to_id: uuid().references((): AnyPgColumn => messages.id),
    attachment_id: uuid().references(() => attachments.id),
    /** No foreign key: it grants nothing, and stays as "unavailable" when the post has gone. */
    post_id: uuid(),
    card: jsonb().$type<Card>(),
    mentions: jsonb().$type<ChatMention[]>(),
    forwarded: boolean().notNull().default(false),
    closed: boolean().notNull().default(false),
    notice: jsonb().$type<Notice>(),
    edited_at: instant(),
    deleted_for_all: boolean().notNull().default(false),
    sent_at: instant().notNull(),
    /** The conversation's revision when this message last changed. */
    revision: integer().notNull(),
  },
  table => [
    uniqueIndex().on(table.sender_id, table.client_id),
    // The last three columns let a search read a chat without visiting the table.
    index('messages_history_index').on(
      table.conversation_id,
      table.sent_at,
      table.id,
      table.sender_id,
      table.words,
    ),
    index().on(table.conversation_id, table.revision),
    index('messages_polls_and_plans_index')
      .on(table.conversation_id)
      .where(sql`${table.card} ->> 'kind' in ('poll', 'plan')`),
    index('messages_with_mentions_index')
      .on(table.conversation_id, table.sent_at)
      .where(sql`${table.mentions} is not null`),
    index('messages_own_stickers_index')
      .on(table.sender_id, table.sent_at)
      .where(sql`${table.card} ->> 'kind' = 'sticker' and ${table.attachment_id} is not null`),
    index('messages_without_words_index')
      .on(table.id)
      .where(sql`${table.words} is null and ${table.long_words} is null`),
    index()
      .on(table.reply_to_id)
      .where(sql`${table.reply_to_id} is not null`),
    index()
      .on(table.attachment_id)
      .where(sql`${table.attachment_id} is not null`),
    pgPolicy('members read from their joining on', {
      for: 'select',
      to: memberRole,
      using: sql`exists (
        select from ${members}
        where ${members.conversation_id} = ${table.conversation_id}
          and ${members.profile_id} = ${ME}
          and ${members.joined_at} <= ${table.sent_at})`,
    }),
    pgPolicy('members write in their own name', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${table.sender_id} = ${ME} and is_member(${table.conversation_id})`,
    }),
    pgPolicy('the sender changes it', {
      for: 'update',
      to: memberRole,
      using: sql`${table.sender_id} = ${ME}`,
    }),
  ],
);

export const messageFileAccess = pgPolicy('whoever sees a message sees its file', {
  for: 'select',
  to: memberRole,
  using: sql`exists (select from ${messages} where ${messages.attachment_id} = ${attachments.id})`,
}).link(attachments);

/** "Delete for me". */
export const hiddenMessages = pgTable(
  'hidden_messages',
  {
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    message_id: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    /** With `revision`, lets the member's other devices catch up. */
    conversation_id: uuid().notNull(),
    revision: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.message_id, table.profile_id] }),
    index().on(table.profile_id, table.conversation_id, table.revision),
    pgPolicy('only its owner', { to: memberRole, using: sql`${table.profile_id} = ${ME}` }),
  ],
);
