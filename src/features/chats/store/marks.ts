import type { Member, Message } from '@tapri/contract';

import { memberOf, timelineOf, type Chat } from './chat';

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

export function newestIncoming(chat: Chat, memberId: string): Message | undefined {
  const id = chat.order.findLast(candidate => chat.messages[candidate]?.sender_id !== memberId);

  return chat.messages[id ?? ''];
}

/** A badge clears when the chat is seen here, without waiting for the server to hear of it. */
export function unreadCountOf(chat: Chat, memberId: string): number {
  const newest = chat.unread_count > 0 && newestIncoming(chat, memberId);

  return newest && reaches(chat.seen?.sent_at, newest) ? 0 : chat.unread_count;
}

/** Undefined too when it lies further back than the phone holds. */
export function firstUnreadOf(chat: Chat, memberId: string): Message | undefined {
  const lastReadAt = memberOf(chat, memberId)?.last_read_at;
  const timeline = timelineOf(chat);
  if (unreadCountOf(chat, memberId) === 0 || chat.unread_count > timeline.length) return undefined;

  return timeline.find(
    message =>
      message.sender_id !== memberId &&
      !reaches(lastReadAt, message) &&
      !reaches(chat.seen?.sent_at, message),
  );
}

export function recipientsByTick(
  chat: Chat,
  messageId: string,
): { tick: Tick; members: Member[] }[] {
  const message = chat.messages[messageId];
  if (!message) return [];

  const recipients = recipientsOf(message, chat.members);
  return (['read', 'delivered', 'sent'] as const)
    .map(tick => ({
      tick,
      members: recipients.filter(member => tickOf(message, [member]) === tick),
    }))
    .filter(({ members }) => members.length > 0);
}
