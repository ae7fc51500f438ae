import {
  isRinging,
  ringTimeLeft,
  type EventPayload,
  type PushPayload,
  type ServerEvent,
} from '@tapri/contract';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { listCallsInProgress } from '../calls/calls.service';
import { listUnseenCalls } from '../calls/history.service';
import { listFriendships } from '../friends/friends.service';
import { friendships } from '../friends/friends.tables';
import { readPreferences } from './preferences.service';
import { chatPush, chatsActiveSince } from './unread.service';

/** Pushes that are ready, or a query for them that runs under the recipient's own access rules. */
export type Pushes = PushPayload[] | ((me: Actor) => Promise<PushPayload[]>);

type Triggers = {
  [Event in ServerEvent]?: (payload: EventPayload<Event>, memberId: string) => Pushes;
};

/** What each event means for the notifications of a member who receives it. */
export const PUSH_TRIGGERS: Triggers = {
  'message.new': ({ conversation_id, sender_id, withheld, notice }, memberId) =>
    sender_id === memberId || withheld || notice
      ? []
      : describeChat({ conversation_id, has_news: true }),
  'message.updated': refreshChat,
  receipt: (receipt, memberId) => (receipt.profile_id === memberId ? refreshChat(receipt) : []),
  'conversation.changed': refreshChat,

  'call.ring': () => rings,
  'call.updated': call => (isRinging(call) ? [] : [{ kind: 'ring_over', call_id: call.id }]),
  'call.missed': call => async me =>
    (await readPreferences(me)).calls ? [{ kind: 'missed_call', call }] : [],
  'calls.seen': () => [{ kind: 'calls_seen' }],

  'friendship.changed': ({ profile_id }) => refreshFriendRequest(profile_id),
};

/** What a channel may have missed while it was closed. */
export async function pushesSince(me: Actor, since: string): Promise<PushPayload[]> {
  const preferences = await readPreferences(me);
  const pushes = [
    ...(await rings(me)),
    ...(await friendRequests(me, gt(friendships.created_at, since))),
  ];

  const missed = preferences.calls ? await listUnseenCalls(me, since) : [];
  for (const call of missed) pushes.push({ kind: 'missed_call', call });

  for (const conversation_id of await chatsActiveSince(me, since)) {
    pushes.push(await chatPush(me, { conversation_id, has_news: true }, preferences));
  }

  return pushes;
}

function refreshChat({ conversation_id }: { conversation_id: string }): Pushes {
  return describeChat({ conversation_id, has_news: false });
}

function describeChat(chat: { conversation_id: string; has_news: boolean }): Pushes {
  return async me => [await chatPush(me, chat, await readPreferences(me))];
}

function refreshFriendRequest(profile_id: string): Pushes {
  return async me => {
    const [request] = await friendRequests(me, eq(friendships.requester_id, profile_id));

    return [request ?? { kind: 'friend_request_over', profile_id }];
  };
}

async function rings(me: Actor): Promise<PushPayload[]> {
  if (!(await readPreferences(me)).calls) return [];

  const { calls, server_time } = await listCallsInProgress(me);

  return calls
    .filter(isRinging)
    .map(call => ({
      kind: 'ring' as const,
      call,
      time_left_ms: ringTimeLeft(call, Date.parse(server_time)),
    }))
    .filter(ring => ring.time_left_ms > 0);
}

async function friendRequests(me: Actor, which: SQL): Promise<PushPayload[]> {
  const { addressee_id, status } = friendships;
  const requests = await listFriendships(
    me,
    and(eq(addressee_id, me.id), eq(status, 'pending'), which),
  );

  return requests.map(({ profile, created_at }) => ({
    kind: 'friend_request',
    created_at,
    profile_id: profile.id,
    name: profile.display_name,
  }));
}
