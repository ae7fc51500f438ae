import type { Call, CallFilter, List } from '@tapri/contract';
import { and, desc, eq, getTableColumns, gt, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { olderThan, toCursor, type Cursor } from '../../db/cursor';
import { pageOf } from '../../db/rows';
import { conversations } from '../conversations/conversations.tables';
import { callParticipants, calls } from './calls.tables';
import { viewOf, withParticipants } from './views.service';

const PAGE_SIZE = 30;

const { call_id, profile_id, started_at, state, is_seen } = callParticipants;
const wasMissed = inArray(state, ['missed', 'busy']);

export async function listCalls(
  me: Actor,
  filter: CallFilter,
  cursor?: Cursor,
): Promise<List<Call>> {
  const onlyMissed = filter === 'missed' ? or(wasMissed, eq(calls.status, 'missed')) : undefined;
  const found = await findCalls(me, and(onlyMissed, olderThan(cursor, started_at, call_id)));

  return pageOf(found, PAGE_SIZE, last => toCursor(last.started_at, last.id));
}

export function listUnseenCalls(me: Actor, since: string): Promise<Call[]> {
  return findCalls(me, and(unseenBy(me), gt(started_at, since)));
}

async function findCalls(me: Actor, which?: SQL): Promise<Call[]> {
  const rows = await me.db
    .select({
      ...getTableColumns(calls),
      title: sql<string | null>`coalesce(${conversations.title}, ${calls.title})`,
      has_left_group: sql<boolean>`${conversations.id} is null`,
    })
    .from(callParticipants)
    .innerJoin(calls, eq(calls.id, call_id))
    // A member sees only the conversations that they are in.
    .leftJoin(conversations, eq(conversations.id, calls.conversation_id))
    .where(and(eq(profile_id, me.id), which))
    .orderBy(desc(started_at), desc(call_id))
    .limit(PAGE_SIZE + 1);

  return (await withParticipants(me.db, rows)).map(call => viewOf(call, me.id));
}

export function countUnseenCalls(me: Actor): Promise<number> {
  return me.db.$count(callParticipants, unseenBy(me));
}

export async function markCallsSeen(me: Actor): Promise<void> {
  const marked = await me.db.update(callParticipants).set({ is_seen: true }).where(unseenBy(me));

  if (marked.rowCount) me.emit([me.id], 'calls.seen', {});
}

function unseenBy(me: Actor): SQL | undefined {
  return and(eq(profile_id, me.id), wasMissed, eq(is_seen, false));
}
