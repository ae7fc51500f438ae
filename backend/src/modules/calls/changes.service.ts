import type { CallParticipant } from '@tapri/contract';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { difference, union } from 'es-toolkit';

import type { Actor } from '../../actor';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/database';
import { members } from '../conversations/conversations.tables';
import { callParticipants, calls } from './calls.tables';
import { loadCall, viewOf, type CallRow, type StoredCall } from './views.service';

export function secondsFromNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

export function idsIn(call: StoredCall, ...states: CallParticipant['state'][]): string[] {
  return call.participants.filter(one => states.includes(one.state)).map(one => one.profile.id);
}

/** Every change to a call takes this lock first. Null when no such call is in progress. */
export async function lockCall(db: Queries, which: SQL): Promise<StoredCall | null> {
  const [locked] = await db
    .select({ id: calls.id })
    .from(calls)
    .where(and(which, isNull(calls.ended_at)))
    .for('no key update');

  return locked ? loadCall(db, locked.id) : null;
}

/** Takes people out of a call: those who had joined have left, and the rest have missed it. */
export async function dropParticipants(db: Queries, call: CallRow, who?: SQL): Promise<number> {
  const { call_id, state, deadline, joined_at, duration_s, has_connected } = callParticipants;
  const talkingSince = sql`greatest(coalesce(${joined_at}, now()), coalesce(${call.answered_at}, now()))`;

  const dropped = await db
    .update(callParticipants)
    .set({
      state: sql`(case ${state} when 'joined' then 'left' else 'missed' end)::call_participant_state`,
      duration_s: sql`${duration_s} + case when ${has_connected} then ${secondsSince(talkingSince)} else 0 end`,
      session_id: null,
      deadline: null,
    })
    .where(and(eq(call_id, call.id), isNotNull(deadline), who));

  return dropped.rowCount ?? 0;
}

/** Follows every change: ends the call if nobody is left to talk to, and tells its chat. */
export async function settleCall(
  { db, emit }: Pick<Actor, 'db' | 'emit'>,
  before: StoredCall,
): Promise<StoredCall> {
  await db
    .update(calls)
    .set({ revision: before.revision + 1 })
    .where(eq(calls.id, before.id));

  const changed = await loadCall(db, before.id);
  const call = canGoOn(changed) ? changed : await finish(db, changed);

  const chat = await db
    .select({ id: members.profile_id })
    .from(members)
    .where(eq(members.conversation_id, call.conversation_id));
  const audience = union(
    chat.map(member => member.id),
    idsIn(before, 'joined', 'ringing'),
  );
  const newlyRung = difference(idsIn(call, 'ringing'), idsIn(before, 'ringing'));
  const newlyMissed = difference(idsIn(call, 'missed', 'busy'), idsIn(before, 'missed', 'busy'));

  for (const id of audience) {
    emit([id], newlyRung.includes(id) ? 'call.ring' : 'call.updated', viewOf(call, id));
  }
  for (const id of newlyMissed) emit([id], 'call.missed', viewOf(call, id));

  return call;
}

function canGoOn(call: StoredCall): boolean {
  return idsIn(call, 'joined').length > 0 && idsIn(call, 'joined', 'ringing').length > 1;
}

async function finish(db: Queries, call: StoredCall): Promise<StoredCall> {
  const hasConnected = call.participants.some(one => one.joined_at && one.has_connected);

  await dropParticipants(db, call);
  await db
    .update(calls)
    .set({
      status: finalStatusOf(call),
      ended_at: NOW,
      duration_s: hasConnected ? secondsSince(sql`${calls.answered_at}`) : 0,
    })
    .where(eq(calls.id, call.id));

  return loadCall(db, call.id);
}

function finalStatusOf(call: StoredCall): CallRow['status'] {
  if (call.answered_at) return 'ended';

  const refusals = idsIn(call, 'declined').length;
  return refusals > 0 && refusals === call.participants.length - 1 ? 'declined' : 'missed';
}

function secondsSince(time: SQL): SQL {
  return sql`greatest(0, extract(epoch from now() - ${time}))::int`;
}
