import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';
import { sessions } from '../auth/auth.tables';
import { conversationKind, conversations } from '../conversations/conversations.tables';
import { profiles } from '../profiles/profiles.tables';

export const ONE_CALL_AT_A_TIME = 'call_participants_one_call_at_a_time';

export const callMedia = pgEnum('call_media', ['audio', 'video']);
export const callStatus = pgEnum('call_status', [
  'ringing',
  'active',
  'ended',
  'missed',
  'declined',
]);
export const participantState = pgEnum('call_participant_state', [
  'ringing',
  'joined',
  'left',
  'declined',
  'missed',
  'busy',
]);

export const calls = pgTable(
  'calls',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversation_id: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** The conversation as it was, so that someone who leaves a group keeps their history. */
    kind: conversationKind().notNull(),
    title: text(),
    media: callMedia().notNull(),
    started_by: uuid()
      .notNull()
      .references(() => profiles.id),
    status: callStatus().notNull().default('ringing'),
    has_rung: boolean().notNull().default(false),
    started_at: instant().notNull().default(NOW),
    answered_at: instant(),
    ended_at: instant(),
    duration_s: integer().notNull().default(0),
    revision: integer().notNull().default(0),
  },
  ({ id, conversation_id, started_by, ended_at }) => [
    uniqueIndex('calls_one_in_progress')
      .on(conversation_id)
      .where(sql`${ended_at} is null`),
    index().on(conversation_id),
    pgPolicy('its chat sees it in progress, and its participants for good', {
      for: 'select',
      to: memberRole,
      using: sql`is_call_participant(${id}) or (${ended_at} is null and is_member(${conversation_id}))`,
    }),
    pgPolicy('a member calls their own chat', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${started_by} = ${ME} and is_member(${conversation_id})`,
    }),
    pgPolicy('it changes only while in progress', {
      for: 'update',
      to: memberRole,
      using: sql`${ended_at} is null and is_member(${conversation_id})`,
      withCheck: sql`is_call_participant(${id})`,
    }),
  ],
);

export const callParticipants = pgTable(
  'call_participants',
  {
    call_id: uuid()
      .notNull()
      .references(() => calls.id, { onDelete: 'cascade' }),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    /** The call's own start, repeated so that one index serves a member's history. */
    started_at: instant().notNull(),
    state: participantState().notNull(),
    /** The device that is in the call. */
    session_id: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    /** When a ring becomes missed, or when someone who has joined counts as gone. */
    deadline: instant(),
    joined_at: instant(),
    duration_s: integer().notNull().default(0),
    is_muted: boolean().notNull().default(false),
    is_camera_on: boolean().notNull().default(false),
    is_on_hold: boolean().notNull().default(false),
    has_rung: boolean().notNull().default(false),
    /** Taken for granted unless the phone says otherwise. */
    has_connected: boolean().notNull().default(true),
    is_seen: boolean().notNull().default(false),
  },
  ({ call_id, profile_id, started_at, state, session_id, deadline, is_seen }) => [
    primaryKey({ columns: [call_id, profile_id] }),
    index().on(profile_id, started_at, call_id),
    index('call_participants_unseen')
      .on(profile_id)
      .where(sql`not ${is_seen} and ${state} in ('missed', 'busy')`),
    index()
      .on(session_id)
      .where(sql`${session_id} is not null`),
    index()
      .on(deadline)
      .where(sql`${deadline} is not null`),
    uniqueIndex(ONE_CALL_AT_A_TIME)
      .on(profile_id)
      .where(sql`${state} = 'joined'`),
    pgPolicy('whoever sees the call sees who is in it', {
      for: 'select',
      to: memberRole,
      using: sql`${profile_id} = ${ME} or is_call_participant(${call_id}) or may_join_call(${call_id}, ${ME})`,
    }),
    pgPolicy('a member joins, and rings the rest of the chat', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`may_join_call(${call_id}, ${profile_id}) and (${profile_id} = ${ME} or ${state} in ('ringing', 'busy'))`,
    }),
    pgPolicy('a member answers for themselves; the last out closes the rest', {
      for: 'update',
      to: memberRole,
      using: sql`${profile_id} = ${ME} or (${deadline} is not null and is_call_participant(${call_id}))`,
      withCheck: sql`${profile_id} = ${ME} or ${state} in ('left', 'missed')`,
    }),
  ],
);
