import {
  isRinging,
  ringTimeLeft,
  type EventPayload,
  type Message,
  type PushPayload,
  type ServerEvent,
} from '@tapri/contract';
import { eq, gt, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { listCallsInProgress } from '../calls/calls.service';
import { listUnseenCalls } from '../calls/history.service';
import { listRequests } from '../friends/friends.service';
import { friendships } from '../friends/friends.tables';
import { activityPush } from './activity.service';
import { continuesAlbum } from './albums.service';
import { readPreferences } from './preferences.service';
import { chatPush, chatPushesSince } from './unread.service';

/** Runs under the recipient's own access rules. */
export interface PushQuery {
  (me: Actor): Promise<PushPayload[]>;
  subject?: string;
}

export type Pushes = PushPayload[] | PushQuery;

/** A query that is still waiting answers for later ones about the same subject. */
export function about(subject: string, query: PushQuery): PushQuery {
  return Object.assign(query, { subject });
}

type Triggers = {
  [Event in ServerEvent]?: (payload: EventPayload<Event>, memberId: string) => Pushes;
};

/** What each event means for the notifications of a member who receives it. */
export const PUSH_TRIGGERS: Triggers = {
  'message.new': (message, memberId) =>
    message.sender_id === memberId || message.withheld || message.notice ? [] : announce(message),
  'message.updated': refreshChat,
  receipt: ({ conversation_id, profile_id, last_read_at }, memberId) =>
    profile_id === memberId && last_read_at
      ? [{ kind: 'chat_read', conversation_id, last_read_at }]
      : [],
  'conversation.changed': refreshChat,

  'call.ring': () => ifCallsAreOn(rings),
  'call.updated': call => (isRinging(call) ? [] : [{ kind: 'ring_over', call_id: call.id }]),
  'call.missed': call => ifCallsAreOn([{ kind: 'missed_call', call }]),
  'calls.seen': () => [{ kind: 'calls_seen' }],

  'friendship.changed': ({ profile_id }) => refreshFriendRequest(profile_id),
  'activity.changed': () => async me => [await activityPush(me)],
};

/** What a channel may have missed while it was closed. */
export async function pushesSince(me: Actor, since: string): Promise<PushPayload[]> {
  const preferences = await readPreferences(me);

  return [
    ...(preferences.calls ? await rings(me) : []),
    ...(preferences.calls ? await missedCalls(me, since) : []),
    ...(await friendRequests(me, gt(friendships.created_at, since))),
    await activityPush(me, since),
    ...(await chatPushesSince(me, since)),
  ];
}

function ifCallsAreOn(pushes: Pushes): Pushes {
  return async me => {
    if (!(await readPreferences(me)).calls) return [];

    return Array.isArray(pushes) ? pushes : pushes(me);
  };
}

function announce(message: Message): Pushes {
  const { conversation_id, attachment } = message;
  if (!attachment?.album_id) return describeChat({ conversation_id, has_news: true });

  return async me => [
    await chatPush(me, { conversation_id, has_news: !(await continuesAlbum(me, message)) }),
  ];
}

function refreshChat({ conversation_id }: { conversation_id: string }): Pushes {
  return describeChat({ conversation_id, has_news: false });
}

function describeChat(chat: { conversation_id: string; has_news: boolean }): Pushes {
  return about(JSON.stringify(chat), async me => [await chatPush(me, chat)]);
}

function refreshFriendRequest(profile_id: string): Pushes {
  return async me => {
    const [request] = await friendRequests(me, eq(friendships.requester_id, profile_id));

    // A new friend, a parting and a block each change the member's activity too.
    return request
      ? [request]
      : [{ kind: 'friend_request_over', profile_id }, await activityPush(me)];
  };
}

async function missedCalls(me: Actor, since: string): Promise<PushPayload[]> {
  return (await listUnseenCalls(me, since)).map(call => ({ kind: 'missed_call', call }));
}

async function rings(me: Actor): Promise<PushPayload[]> {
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
  const requests = await listRequests(me, which);

  return requests.map(({ profile, created_at }) => ({
    kind: 'friend_request',
    created_at,
    profile_id: profile.id,
    name: profile.display_name,
  }));
}
