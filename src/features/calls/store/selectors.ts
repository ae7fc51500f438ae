import { isRinging, type Call, type CallParticipant } from '@tapri/contract';

import type { CallState, CurrentCall, Ending } from './callState';

export type Phase = 'calling' | 'ringing' | 'connecting' | 'connected' | 'reconnecting';

/** The current call, unless it is over and only its last word is on screen. */
export function ongoingCallOf({ current }: CallState): CurrentCall | null {
  return current?.ending ? null : current;
}

export function isAwaitingSeat(state: CallState): boolean {
  return ongoingCallOf(state)?.isAwaitingSeat ?? false;
}

/** The call that should ring on this phone now. */
export function ringOf(state: CallState): Call | null {
  if (ongoingCallOf(state)) return null;

  const quietIds = [...Object.keys(state.silenced), state.current?.call?.id];
  return (
    Object.values(state.calls).find(call => isRinging(call) && !quietIds.includes(call.id)) ?? null
  );
}

/** A call that the member has declined, and that the server still rings. */
export function unheardDeclineOf({ calls, silenced }: CallState): Call | undefined {
  return Object.values(calls).find(call => isRinging(call) && silenced[call.id] === 'declined');
}

export function callInProgressIn({ calls }: CallState, conversationId: string): Call | undefined {
  return Object.values(calls).find(
    call => call.conversation_id === conversationId && !call.ended_at,
  );
}

/** In the order in which they joined. */
export function peopleIn(call: Call | null): CallParticipant[] {
  return call?.participants.filter(({ state }) => state === 'joined') ?? [];
}

export function peopleBeingRung(call: Call | null): CallParticipant[] {
  return call?.participants.filter(({ state }) => state === 'ringing') ?? [];
}

/** Whether an ending asks something of the member, and so stays until they close it. */
export function needsAnswer(ending?: Ending | null): boolean {
  return ending?.reason === 'denied' || ending?.reason === 'blockedInCall';
}

export function phaseOf({ call, hasJoined, links, connectedAt }: CurrentCall): Phase {
  if (!call) return 'calling';
  if (hasJoined && peopleIn(call).length < 2) return call.has_rung ? 'ringing' : 'calling';
  if (Object.values(links).some(link => link.isConnected)) return 'connected';

  return connectedAt === null ? 'connecting' : 'reconnecting';
}

export function endingOf({ status, participants }: Call): Ending {
  if (status === 'declined') return { reason: 'declined' };
  if (status !== 'missed') return { reason: 'ended' };

  return { reason: participants.some(({ state }) => state === 'missed') ? 'noAnswer' : 'busy' };
}

export function callerOf(call: Call): CallParticipant['profile'] | undefined {
  return call.participants.find(({ profile }) => profile.id === call.started_by)?.profile;
}

/** Whose name and picture a call goes by: the other person's, or the group's. */
export function faceOf(call: Call): CallParticipant['profile'] {
  const group = { id: call.conversation_id, display_name: call.title ?? '', avatar_url: null };
  if (call.kind === 'group') return group;

  const callee = call.participants.find(({ profile }) => profile.id !== call.started_by)?.profile;
  return (call.direction === 'incoming' ? callerOf(call) : callee) ?? group;
}
