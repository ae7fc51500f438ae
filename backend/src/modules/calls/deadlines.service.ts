import { CALL_AWAY_SECONDS, CALL_PING_SECONDS } from '@tapri/contract';
import { and, eq, isNotNull, lt, or, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { isAnyOf } from '../../db/rows';
import { everySecond } from '../../everySecond';
import type { Realtime } from '../../socket/realtime';
import { isSuspended } from '../auth/suspensions.service';
import { blocks } from '../blocks/blocks.tables';
import { members } from '../conversations/conversations.tables';
import { callParticipants, calls } from './calls.tables';
import { dropParticipants, lockCall, secondsFromNow, settleCall } from './changes.service';

// A connection may have lasted until just before its next ping.
const SEAT_SECONDS = CALL_AWAY_SECONDS + CALL_PING_SECONDS;

const { call_id, profile_id, session_id, state, deadline, joined_at } = callParticipants;

const isStillInChat = sql`exists (
  select from ${members} join ${calls} using (conversation_id)
  where ${calls.id} = ${call_id} and ${members.profile_id} = ${profile_id})`;
const hasBlockedTheOther = sql`exists (
  select from ${calls}
  join ${members} using (conversation_id)
  join ${blocks} on ${blocks.blocked_id} = ${members.profile_id}
  where ${calls.id} = ${call_id} and ${calls.kind} = 'direct' and ${blocks.blocker_id} = ${profile_id})`;
// In a group the blocker can come back, and is then asked first.
const hasBlockedSinceJoining = sql`exists (
  select from ${callParticipants} other
  join ${blocks} on ${blocks.blocked_id} = other.profile_id
  where other.call_id = ${call_id} and other.state = 'joined'
    and ${blocks.blocker_id} = ${profile_id} and ${blocks.created_at} > ${joined_at})`;
const hasSignedOut = sql`${state} = 'joined' and ${session_id} is null`;
const isGone = sql`(
  ${deadline} <= now() or (${hasSignedOut}) or not ${isStillInChat}
  or ${hasBlockedTheOther} or ${hasBlockedSinceJoining} or ${isSuspended(profile_id)})`;

/** Checks the stored deadlines every second, until the function that it returns is called. */
export function watchCallDeadlines(context: Context): () => Promise<void> {
  return everySecond('call check', context.logger, () => enforceDeadlines(context));
}

async function enforceDeadlines(context: Context): Promise<void> {
  const { asOwner } = context.database;

  const due = await asOwner
    .select({ session_id })
    .from(callParticipants)
    .where(and(isNotNull(deadline), or(lt(deadline, secondsFromNow(CALL_AWAY_SECONDS)), isGone)));
  if (due.length === 0) return;

  const sessionIds = due.flatMap(seat => seat.session_id ?? []);
  await renewSeats(context, sessionIds);

  const overdue = await asOwner
    .selectDistinct({ call_id })
    .from(callParticipants)
    .where(and(isNotNull(deadline), isGone));
  for (const call of overdue) await dropTheGone(context, call.call_id);
}

/** Each server process renews the seats of its own devices, from when it last heard each. */
async function renewSeats({ database, realtime }: Context, sessionIds: string[]): Promise<void> {
  const heard = sessionIds
    .map(id => ({ id, seconds_left: SEAT_SECONDS - realtime.secondsSinceHeard(id) }))
    .filter(seat => seat.seconds_left > 0);
  const heardIds = heard.map(seat => seat.id);
  const renewed = sql`now() + make_interval(secs => heard.seconds_left)`;

  // A seat that is being changed waits for the next check, so this cannot deadlock with a hang-up.
  const free = database.asOwner
    .select({ session_id })
    .from(callParticipants)
    .where(isAnyOf(session_id, heardIds))
    .for('no key update', { skipLocked: true });

  await database.asOwner
    .update(callParticipants)
    .set({ deadline: sql`greatest(${deadline}, ${renewed})` })
    .from(sql`json_to_recordset(${JSON.stringify(heard)}) as heard (id uuid, seconds_left float)`)
    .where(sql`${session_id} = heard.id and ${session_id} in ${free}`);
}

async function dropTheGone({ database, realtime }: Context, callId: string): Promise<void> {
  const events: Parameters<Realtime['emit']>[] = [];

  await database.inTransaction(async db => {
    const call = await lockCall(db, eq(calls.id, callId));

    if (call && (await dropParticipants(db, call, isGone))) {
      await settleCall({ db, emit: (...event) => events.push(event) }, call);
    }
  });

  for (const event of events) realtime.emit(...event);
}
