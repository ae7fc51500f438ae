import * as z from 'zod';

import { emptySchema, idSchema, timeSchema } from './common';
import { readableItemsOf } from './newerServer';
import { publicProfileSchema } from './profiles';

export const MAX_CALL_SIZE = 8;
export const RING_SECONDS = 45;
export const CALL_AWAY_SECONDS = 30;
export const CALL_PING_SECONDS = 3;

const MAX_DESCRIPTION_LENGTH = 65_536;
const MAX_CANDIDATE_LENGTH = 1024;

const callMediaSchema = z.enum(['audio', 'video']);

const participantSchema = z.object({
  profile: publicProfileSchema.pick({ id: true, display_name: true, avatar_url: true }),
  state: z.enum(['ringing', 'joined', 'left', 'declined', 'missed', 'busy']),
  joined_at: timeSchema.nullable(),
  is_muted: z.boolean(),
  is_camera_on: z.boolean(),
  /** An ordinary phone call has interrupted them. */
  is_on_hold: z.boolean().default(false),
  /** Whether a phone of theirs has rung. */
  has_rung: z.boolean().default(false),
});

/** A call from one member's side: `status`, `direction` and `duration_s` are their own. */
export const callSchema = z.object({
  id: idSchema,
  conversation_id: idSchema,
  kind: z.enum(['direct', 'group']),
  title: z.string().nullable(),
  media: callMediaSchema,
  started_by: idSchema,
  status: z.enum(['ringing', 'active', 'ended', 'missed', 'declined']),
  direction: z.enum(['incoming', 'outgoing']),
  started_at: timeSchema,
  ended_at: timeSchema.nullable(),
  duration_s: z.int(),
  /** Whether any phone has rung. */
  has_rung: z.boolean(),
  /** Rises with every change, so that a phone can tell the newer of two copies. */
  revision: z.int(),
  /** Those who have joined come first, in the order of their joining. */
  participants: z.array(participantSchema),
  /** In the history, for a group that the member can no longer call. */
  has_left_group: z.boolean().optional(),
});

const joiningSchema = z.object({
  /** The member knows that someone whom they have blocked is in the call. */
  despite_block: z.boolean().optional(),
});

export const newCallSchema = joiningSchema.extend({
  conversation_id: idSchema,
  media: callMediaSchema,
});
export const callFilterSchema = z.object({ filter: z.enum(['all', 'missed']).default('all') });
export const unseenCallsSchema = z.object({ count: z.int() });

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});

const callIdSchema = z.object({ call_id: idSchema });
const acceptanceSchema = callIdSchema.extend(joiningSchema.shape);
const switchesSchema = callIdSchema.extend({
  is_muted: z.boolean(),
  is_camera_on: z.boolean(),
  is_on_hold: z.boolean().default(false),
  /** Time in a call counts only for a phone whose media has connected to someone's. */
  has_connected: z.boolean().default(true),
});

const description = z.object({
  type: z.enum(['offer', 'answer']),
  sdp: z.string().max(MAX_DESCRIPTION_LENGTH),
});

/** An answer repeats its offer's `round`, so that a late one is not taken for a newer offer's. */
const negotiationSchema = z.object({ description, round: z.int().optional() });

const candidate = z.object({
  candidate: z.string().max(MAX_CANDIDATE_LENGTH),
  sdpMid: z.string().max(MAX_CANDIDATE_LENGTH).nullish(),
  sdpMLineIndex: z.int().nullish(),
});

const sentSignal = callIdSchema.extend({ to: idSchema });
const relayedSignal = callIdSchema.extend({ from: idSchema });

export const callClientEvents = {
  'call.start': { input: newCallSchema, result: callSchema },
  'call.accept': { input: acceptanceSchema, result: callSchema },
  'call.decline': { input: callIdSchema, result: callSchema },
  'call.end': { input: callIdSchema, result: callSchema },
  'call.switches': { input: switchesSchema, result: callSchema },
  'call.ping': { input: emptySchema, result: emptySchema },
  'call.sync': {
    /** The call that this device is in, if any. */
    input: z.object({ call_id: idSchema.nullable() }),
    result: z.object({ calls: readableItemsOf(callSchema), server_time: timeSchema }),
  },
  'call.offer': { input: sentSignal.extend(negotiationSchema.shape), result: emptySchema },
  'call.answer': { input: sentSignal.extend(negotiationSchema.shape), result: emptySchema },
  'call.candidate': { input: sentSignal.extend({ candidate }), result: emptySchema },
  'call.restart': { input: sentSignal, result: emptySchema },
};

export const callServerEvents = {
  'call.ring': callSchema,
  'call.updated': callSchema,
  'call.missed': callSchema,
  'calls.seen': emptySchema,
  'call.offer': relayedSignal.extend(negotiationSchema.shape),
  'call.answer': relayedSignal.extend(negotiationSchema.shape),
  'call.candidate': relayedSignal.extend({ candidate }),
  'call.restart': relayedSignal,
};

export type Call = z.infer<typeof callSchema>;
export type CallAcceptance = z.infer<typeof acceptanceSchema>;
export type CallMedia = z.infer<typeof callMediaSchema>;
export type CallParticipant = z.infer<typeof participantSchema>;
export type CallFilter = z.infer<typeof callFilterSchema>['filter'];
export type CallSwitches = z.infer<typeof switchesSchema>;
export type NewCall = z.infer<typeof newCallSchema>;
export type IceServer = z.infer<typeof iceServerSchema>;
export type IceCandidate = z.infer<typeof candidate>;
export type Negotiation = z.infer<typeof negotiationSchema>;
export type SessionDescription = z.infer<typeof description>;

/** Whether the member whose copy this is, is being rung. */
export function isRinging({ direction, status }: Call): boolean {
  return direction === 'incoming' && status === 'ringing';
}

/** How much longer a call may ring, given the server's time in milliseconds. */
export function ringTimeLeft(call: Call, serverTime: number): number {
  return Date.parse(call.started_at) + RING_SECONDS * 1000 - serverTime;
}
