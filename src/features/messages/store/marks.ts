import type { Member, Message } from '@tapri/contract';
import { compact, maxBy } from 'es-toolkit';

import { memberOf, type Chat } from './chat';

export type Tick = 'pending' | 'failed' | 'sent' | 'delivered' | 'read';

/** Whether a delivered or read mark has reached a message. */
export function reaches(mark: string | null | undefined, message: { sent_at: string }): boolean {
  return (mark ?? '') >= message.sent_at;
}

/** The members that a message was sent to. */
function recipientsOf(message: Message, members: Member[]): Member[] {
  return members.filter(
    member => member.profile_id !== message.sender_id && member.joined_at <= message.sent_at,
  );
}

export function tickOf(message: Message, members: Member[]): Tick {
  const recipients = recipientsOf(message, members);

  if (recipients.length === 0) return 'sent';
  if (recipients.every(member => reaches(member.last_read_at, message))) return 'read';
  return recipients.every(member => reaches(member.last_delivered_at, message))
    ? 'delivered'
    : 'sent';
}

/** The chat's last message, unless that is the member's own with nothing unread before it. */
export function newestToMark(
  { last_message, unread_count }: Chat,
  memberId: string,
): Message | null {
  return last_message?.sender_id !== memberId || unread_count > 0 ? last_message : null;
}

/** Whether the member has read a message, here or on another phone. */
export function hasRead(chat: Chat, message: { sent_at: string }, memberId: string): boolean {
  return reaches(chat.seenAt, message) || reaches(memberOf(chat, memberId)?.last_read_at, message);
}

/** A badge clears when the chat is seen here, without waiting for the server to hear of it. */
export function unreadCountOf(chat: Chat | undefined): number {
  if (!chat) return 0;

  return chat.last_message && reaches(chat.seenAt, chat.last_message) ? 0 : chat.unread_count;
}

/** The oldest message that mentions the member and that they have not seen. */
export function nextMentionIdOf(chat: Chat | undefined, memberId: string): string | undefined {
  return chat?.unread_mentions?.find(mention => !hasRead(chat, mention, memberId))?.id;
}

/** The time after which a chat's unread messages start. Null if it has none. */
export function unreadAfterOf(chat: Chat, memberId: string): string | null {
  const member = memberOf(chat, memberId);
  if (!member || unreadCountOf(chat) === 0) return null;

  return maxBy(compact([chat.seenAt, member.last_read_at, member.joined_at]), Date.parse) ?? null;
}

export function recipientsByTick(
  chat: Chat,
  message: Message,
): { tick: Tick; members: Member[] }[] {
  const recipients = recipientsOf(message, chat.members);

  return (['read', 'delivered', 'sent'] as const)
    .map(tick => ({
      tick,
      members: recipients.filter(member => tickOf(message, [member]) === tick),
    }))
    .filter(({ members }) => members.length > 0);
}
