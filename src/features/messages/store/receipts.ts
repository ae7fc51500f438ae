import { MAX_UNREAD_COUNT, type Member, type Message, type Receipt } from '@tapri/contract';

import { memberOf, type Chat } from './chat';
import { reaches } from './marks';

const MAX_ARRIVALS = 100;

type Marks = Pick<Receipt, 'profile_id' | 'last_delivered_at' | 'last_read_at' | 'unread'>;
type Unread = Pick<Chat, 'unread_count' | 'arrivals'>;

export function unreadWith({ unread_count, arrivals = [] }: Chat, { sent_at }: Message): Unread {
  return {
    unread_count: Math.min(unread_count + 1, MAX_UNREAD_COUNT),
    arrivals: [...arrivals, sent_at].slice(-MAX_ARRIVALS),
  };
}

/**
 * Marks only move forward, so receipts may come twice or out of order. Gives null if the server
 * has to say how many messages the member's own mark leaves unread.
 */
export function afterReceipt(chat: Chat, marks: Marks, memberId: string): Chat | null {
  const before = memberOf(chat, marks.profile_id);
  const isOfThisMembership = before && (marks.last_delivered_at ?? '') >= before.joined_at;
  if (!isOfThisMembership) return chat;

  const after: Member = {
    ...before,
    last_delivered_at: laterOf(before.last_delivered_at, marks.last_delivered_at),
    last_read_at: laterOf(before.last_read_at, marks.last_read_at),
  };
  const members = chat.members.map(member => (member === before ? after : member));
  const hasReadMore = after.profile_id === memberId && after.last_read_at !== before.last_read_at;
  if (!hasReadMore) return { ...chat, members };

  const unread = unreadAfter(chat, marks);
  return unread && { ...chat, members, ...unread };
}

function unreadAfter(chat: Chat, { last_read_at, unread }: Marks): Unread | null {
  const known = chat.arrivals ?? [];
  const arrivals = known.filter(sent_at => !reaches(last_read_at, { sent_at }));

  const hasNoOlderUnread =
    arrivals.length < known.length ||
    chat.unread_count === known.length ||
    reaches(last_read_at, { sent_at: chat.active_at });
  if (hasNoOlderUnread) return { arrivals, unread_count: arrivals.length };
  if (!unread) return null;

  const uncounted = arrivals.filter(sent_at => sent_at > unread.until);
  return { arrivals, unread_count: Math.min(unread.count + uncounted.length, MAX_UNREAD_COUNT) };
}

function laterOf(one: string | null, other: string | null): string | null {
  return (one ?? '') >= (other ?? '') ? one : other;
}
