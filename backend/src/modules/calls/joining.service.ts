import {
  CALL_AWAY_SECONDS,
  MAX_CALL_SIZE,
  RING_SECONDS,
  type Call,
  type CallAcceptance,
  type NewCall,
} from '@tapri/contract';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Actor } from '../../actor';
import { NOW } from '../../db/columns';
import { firstOrNotFound, violates } from '../../db/rows';
import { Refusal } from '../../errors';
import { blocks } from '../blocks/blocks.tables';
import { conversations, members } from '../conversations/conversations.tables';
import { assertFriends } from '../friends/friends.service';
import { lockConversation } from '../revisions/revisions.service';
import { callParticipants, calls, ONE_CALL_AT_A_TIME } from './calls.tables';
import { idsIn, lockCall, secondsFromNow, settleCall } from './changes.service';
import { loadCall, viewOf, type CallRow, type StoredCall } from './views.service';

/** Rings a chat, or joins the call that it has. So two people who call each other meet in one. */
export async function startCall(me: Actor, sessionId: string, request: NewCall): Promise<Call> {
  await lockConversation(me, request.conversation_id);

  const inProgress = await lockCall(me.db, eq(calls.conversation_id, request.conversation_id));
  if (inProgress) return join(me, sessionId, inProgress, request);

  const chat = await me.db
    .select({ kind: conversations.kind, title: conversations.title })
    .from(conversations)
    .where(eq(conversations.id, request.conversation_id))
    .then(firstOrNotFound);
  const call = await me.db
    .insert(calls)
    .values({ ...pick(request, ['conversation_id', 'media']), ...chat, started_by: me.id })
    .returning()
    .then(firstOrNotFound);

  await takeSeat(me, sessionId, call);
  await ringOthers(me, call);

  return viewOf(await settleCall(me, { ...call, participants: [] }), me.id);
}

export async function acceptCall(
  me: Actor,
  sessionId: string,
  request: CallAcceptance,
): Promise<Call> {
  const call = await lockCall(me.db, eq(calls.id, request.call_id));
  if (call) return join(me, sessionId, call, request);

  // Only someone who may see the call learns that it is over.
  await loadCall(me.db, request.call_id);
  throw new Refusal('call_ended');
}

async function join(
  me: Actor,
  sessionId: string,
  call: StoredCall,
  { despite_block }: NewCall | CallAcceptance,
): Promise<Call> {
  const othersInCall = idsIn(call, 'joined').filter(id => id !== me.id);

  if (othersInCall.length >= MAX_CALL_SIZE) throw new Refusal('call_full');
  if (call.kind === 'direct') await assertMayCall(me, await findReachable(me, call));
  if (await isKeptOut(me, call)) throw new Refusal('call_unavailable');
  if (!despite_block && (await hasBlockedAnyOf(me, othersInCall)))
    throw new Refusal('blocked_in_call');

  await takeSeat(me, sessionId, call);
  if (othersInCall.length > 0 && !call.answered_at) {
    await me.db
      .update(calls)
      .set({ status: 'active', answered_at: NOW })
      .where(eq(calls.id, call.id));
  }

  return viewOf(await settleCall(me, call), me.id);
}

/** Whether someone in the call has blocked the member. */
async function isKeptOut(me: Actor, call: CallRow): Promise<boolean> {
  return (
    (await me.db.$count(calls, and(eq(calls.id, call.id), sql`is_kept_out_of(${calls.id})`))) > 0
  );
}

async function hasBlockedAnyOf(me: Actor, ids: string[]): Promise<boolean> {
  return (await me.db.$count(blocks, inArray(blocks.blocked_id, ids))) > 0;
}

/** A member is in one call at a time, on one device. */
async function takeSeat(me: Actor, sessionId: string, call: CallRow): Promise<void> {
  const { call_id, profile_id, session_id } = callParticipants;
  const seat = {
    state: 'joined',
    session_id: sessionId,
    deadline: secondsFromNow(CALL_AWAY_SECONDS),
    joined_at: sql`clock_timestamp()`,
    is_muted: false,
    is_on_hold: false,
    is_camera_on: call.media === 'video',
  } as const;

  const taken = await me.db
    .insert(callParticipants)
    .values({ ...seat, call_id: call.id, profile_id: me.id, started_at: call.started_at })
    .onConflictDoUpdate({
      target: [call_id, profile_id],
      set: seat,
      setWhere: sql`${session_id} is null or ${session_id} = ${sessionId}`,
    })
    .catch((error: unknown) => {
      throw violates(error, ONE_CALL_AT_A_TIME) ? new Refusal('already_in_call') : error;
    });

  if (!taken.rowCount) throw new Refusal('already_in_call');
}

async function ringOthers(me: Actor, call: CallRow): Promise<void> {
  const others = await findReachable(me, call);

  if (call.kind === 'direct') await assertMayCall(me, others);
  if (others.length === 0) throw new Refusal('nobody_to_call');

  await me.db.insert(callParticipants).values(
    others.map(({ id, isBusy }) => ({
      call_id: call.id,
      profile_id: id,
      started_at: call.started_at,
      state: isBusy ? ('busy' as const) : ('ringing' as const),
      deadline: isBusy ? null : secondsFromNow(RING_SECONDS),
    })),
  );
}

/** The chat's other members, without anyone on either side of a block. */
function findReachable(me: Actor, call: CallRow): Promise<{ id: string; isBusy: boolean }[]> {
  const { conversation_id, profile_id } = members;

  return me.db
    .select({ id: profile_id, isBusy: sql<boolean>`is_busy_for(${call.id}, ${profile_id})` })
    .from(members)
    .where(
      and(
        eq(conversation_id, call.conversation_id),
        ne(profile_id, me.id),
        sql`not is_blocked_with(${profile_id})`,
      ),
    );
}

async function assertMayCall(me: Actor, [other]: { id: string }[]): Promise<void> {
  if (!other) throw new Refusal('member_unavailable');

  await assertFriends(me, [other.id]);
}
