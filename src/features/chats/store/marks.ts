import type { Member, Message } from '@tapri/contract';

import type { Chat } from './chat';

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
  const newest = newestIncoming(chat, memberId);

  return newest && reaches(chat.seen?.sent_at, newest) ? 0 : chat.unread_count;
}
