import { isRinging, type Call, type CallSwitches, type EventResult } from '@tapri/contract';
import { and, eq, inArray, isNull, not, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import type { Prepared, Queries } from '../../db/database';
import { isMyChat } from '../../db/policies';
import { Refusal } from '../../errors';
import { callParticipants, calls } from './calls.tables';
import { dropParticipants, lockCall, settleCall } from './changes.service';
import { loadCall, viewOf, withParticipants, type StoredCall } from './views.service';

const { call_id, profile_id, session_id, state, has_rung } = callParticipants;

/** Changes nothing once the member has answered, on whichever device. */
export function declineCall(me: Actor, callId: string): Promise<Call> {
  return changeCall(me, callId, () => refuseRing(me, callId));
}

/** Hangs up on this device. For someone who is still being rung, that is a refusal. */
export function leaveCall(me: Actor, sessionId: string, callId: string): Promise<Call> {
  return changeCall(me, callId, call =>
    isRinging(viewOf(call, me.id))
      ? refuseRing(me, callId)
      : dropParticipants(me.db, call, eq(session_id, sessionId)),
  );
}

export function setSwitches(
  me: Actor,
  sessionId: string,
  { call_id: callId, ...switches }: CallSwitches,
): Promise<Call> {
  return changeCall(me, callId, async call => {
    const changed = await me.db
      .update(callParticipants)
      .set(switches)
      .where(and(eq(call_id, call.id), eq(session_id, sessionId)));

    return changed.rowCount;
  });
}

/** A phone reports that it is ringing, which turns the caller's "Calling" into "Ringing". */
export function reportRinging(me: Actor, callId: string): Promise<Call> {
  return changeCall(me, callId, async () => {
    const changed = await me.db
      .update(callParticipants)
      .set({ has_rung: true })
      .where(and(eq(call_id, callId), eq(profile_id, me.id), eq(state, 'ringing'), not(has_rung)));

    if (changed.rowCount)
      await me.db.update(calls).set({ has_rung: true }).where(eq(calls.id, callId));
    return changed.rowCount;
  });
}

/**
 * What a device asks on every connection. If the server has it in a call that it is not in, because
 * it hung up offline or its app was killed, it leaves that call now.
 */
export async function syncCalls(
  me: Actor,
  sessionId: string,
  currentCallId: string | null,
): Promise<EventResult<'call.sync'>> {
  const [seat] = await me.prepared(seatOfSession).execute({ sessionId });
  if (seat && seat.call_id !== currentCallId) await leaveCall(me, sessionId, seat.call_id);

  return listCallsInProgress(me);
}

function seatOfSession(db: Queries): Prepared<{ call_id: string }> {
  return db
    .select({ call_id })
    .from(callParticipants)
    .where(eq(session_id, sql.placeholder('sessionId')))
    .prepare('seat_of_session');
}

function callsInProgress(db: Queries): Prepared<typeof calls.$inferSelect> {
  const isInMyChats = isMyChat(calls.conversation_id);

  return db
    .select()
    .from(calls)
    .where(and(isNull(calls.ended_at), isInMyChats))
    .prepare('calls_in_progress');
}

export async function listCallsInProgress(me: Actor): Promise<EventResult<'call.sync'>> {
  const rows = await me.prepared(callsInProgress).execute();
  const inProgress = await withParticipants(me.db, rows);

  return {
    calls: inProgress.map(call => viewOf(call, me.id)),
    server_time: me.startedAt,
  };
}

/** The device to which a signal goes. Both it and the sender's must be in the call. */
export async function findPeerSession(
  me: Actor,
  sessionId: string,
  signal: { call_id: string; to: string },
): Promise<string> {
  const seats = await me.db
    .select({ profile_id, session_id })
    .from(callParticipants)
    .where(and(eq(call_id, signal.call_id), inArray(profile_id, [me.id, signal.to])));

  const isInCall = seats.some(seat => seat.session_id === sessionId);
  const peerSession = seats.find(seat => seat.profile_id !== me.id)?.session_id;
  if (!isInCall || !peerSession) throw new Refusal('not_found');

  return peerSession;
}

/** `change` counts the rows that it changed. A call that is over stays as it is. */
async function changeCall(
  me: Actor,
  callId: string,
  change: (call: StoredCall) => Promise<number | null>,
): Promise<Call> {
  const call = await lockCall(me.db, eq(calls.id, callId));
  if (!call) return viewOf(await loadCall(me.db, callId), me.id);

  return viewOf((await change(call)) ? await settleCall(me, call) : call, me.id);
}

async function refuseRing(me: Actor, callId: string): Promise<number | null> {
  const refused = await me.db
    .update(callParticipants)
    .set({ state: 'declined', deadline: null })
    .where(and(eq(call_id, callId), eq(profile_id, me.id), eq(state, 'ringing')));

  return refused.rowCount;
}
