import type { ConversationRevision, Message, Receipt } from '@tapri/contract';

import { memberOf, type Chat } from './chat';
import { isShowable } from './content';
import { reaches } from './marks';
import { afterChanges, type MessageChange } from './messageChanges';

/** One revision of one chat, as the socket tells of it. With neither field it says only that. */
export interface LiveEvent extends ConversationRevision {
  change?: MessageChange;
  receipt?: Receipt;
}

export function eventOf(message: Message): LiveEvent {
  const { conversation_id, revision } = message;

  return { conversation_id, revision, change: { kind: 'stored', message } };
}

/**
 * The chat's row after its next event, or null if the server has to be asked. The server alone
 * knows what counts as unread: the phone adds a new message, and clears a chat that is read through.
 */
export function afterEvent(chat: Chat, event: LiveEvent, memberId: string): Chat | null {
  const { revision, change, receipt } = event;
  if (revision !== chat.revision + 1) return null;
  if (receipt) return afterReceipt({ ...chat, revision }, receipt, memberId);
  if (!change) return null;

  const last_message = chat.last_message && afterChanges(chat.last_message, [change]);
  const next = { ...chat, revision, last_message };
  return change.kind === 'stored' ? afterMessage(next, change.message, memberId) : next;
}

function afterMessage(chat: Chat, message: Message, memberId: string): Chat | null {
  const isIncoming = message.sender_id !== memberId;

  if (message.sent_at <= chat.active_at) {
    const isRead = reaches(memberOf(chat, memberId)?.last_read_at, message);
    return isIncoming && !isRead && message.deleted_for_all ? null : chat;
  }

  if (message.notice || !isShowable(message)) return null;
  const unread_count = chat.unread_count + Number(isIncoming);
  return { ...chat, unread_count, last_message: message, active_at: message.sent_at };
}

function afterReceipt(chat: Chat, receipt: Receipt, memberId: string): Chat | null {
  const { profile_id, last_delivered_at, last_read_at } = receipt;
  const members = chat.members.map(member =>
    member.profile_id === profile_id ? { ...member, last_delivered_at, last_read_at } : member,
  );
  const hasReadMore =
    profile_id === memberId && last_read_at !== memberOf(chat, memberId)?.last_read_at;
  if (!hasReadMore) return { ...chat, members };

  const isReadThrough = reaches(last_read_at, { sent_at: chat.active_at });
  return isReadThrough ? { ...chat, members, unread_count: 0 } : null;
}
