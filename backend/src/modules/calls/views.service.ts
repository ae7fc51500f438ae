import type { Call, CallParticipant } from '@tapri/contract';
import { eq } from 'drizzle-orm';
import { groupBy, omit, pick } from 'es-toolkit';

import type { Queries } from '../../db/database';
import { firstOrNotFound, isAnyOf } from '../../db/rows';
import { publicProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { callParticipants, calls } from './calls.tables';

export type CallRow = typeof calls.$inferSelect;

/** A call as it is stored, from nobody's side. */
export interface StoredCall extends CallRow {
  participants: (CallParticipant & {
    call_id: string;
    duration_s: number;
    has_connected: boolean;
  })[];
}

/** What a member's own part makes of the call's status. Other states leave it as it is. */
const OWN_STATUS: Partial<Record<CallParticipant['state'], Call['status']>> = {
  ringing: 'ringing',
  declined: 'declined',
  missed: 'missed',
  busy: 'missed',
};

export function viewOf(call: StoredCall, memberId: string): Call {
  const own = call.participants.find(({ profile }) => profile.id === memberId);
  const onlookerStatus = call.ended_at ? 'ended' : 'active';

  return {
    ...omit(call, ['answered_at']),
    // Someone who was not rung sees a call that they may join, never a ring.
    status: own ? (OWN_STATUS[own.state] ?? call.status) : onlookerStatus,
    direction: call.started_by === memberId ? 'outgoing' : 'incoming',
    duration_s: (own ?? call).duration_s,
    participants: call.participants.map(one =>
      omit(one, ['call_id', 'duration_s', 'has_connected']),
    ),
  };
}

export async function loadCall(db: Queries, id: string): Promise<StoredCall> {
  const rows = await db.select().from(calls).where(eq(calls.id, id));

  return firstOrNotFound(await withParticipants(db, rows));
}

export async function withParticipants(db: Queries, rows: CallRow[]): Promise<StoredCall[]> {
  if (rows.length === 0) return [];

  const { call_id, state, joined_at, duration_s, has_rung, has_connected } = callParticipants;
  const switches = pick(callParticipants, ['is_muted', 'is_camera_on', 'is_on_hold']);
  const profile = pick(publicProfile, ['id', 'display_name', 'avatar_url']);
  const ids = rows.map(call => call.id);

  const participants = await db
    .select({
      call_id,
      profile,
      state,
      joined_at,
      duration_s,
      has_rung,
      has_connected,
      ...switches,
    })
    .from(callParticipants)
    .innerJoin(profiles, eq(profiles.id, callParticipants.profile_id))
    .where(isAnyOf(call_id, ids))
    .orderBy(joined_at, profiles.id);
  const participantsOf = groupBy(participants, one => one.call_id);

  return rows.map(call => ({ ...call, participants: participantsOf[call.id] ?? [] }));
}
