import type { ConversationRevision, Message, Receipt } from '@tapri/contract';

import { memberOf, type Chat } from './chat';
import { isShowable } from './content';
import { reaches } from './marks';
import { afterChanges, type MessageChange } from './messageChanges';
import { afterReceipt, unreadWith } from './receipts';

/** One revision of one chat, as the socket tells of it. With neither field it says only that. */
export interface LiveEvent extends ConversationRevision {
  change?: MessageChange;
  /** It raises no revision, and waits until the chat has reached the one that it names. */
  receipt?: Receipt;
}

export function eventOf(message: Message): LiveEvent {
  const { conversation_id, revision } = message;

  return { conversation_id, revision, change: { kind: 'stored', message } };
}

/**
 * The chat's row after its next event, or null if the server has to be asked. The server alone
 * knows what counts as unread: the phone adds a new message, and takes off those that are read.
 */
export function afterEvent(chat: Chat, event: LiveEvent, memberId: string): Chat | null {
  const { revision, change, receipt } = event;
  if (receipt) return revision <= chat.revision ? afterReceipt(chat, receipt, memberId) : null;
  if (revision !== chat.revision + 1 || !change) return null;

  const last_message = chat.last_message && afterChanges(chat.last_message, [change]);
  const next = { ...chat, revision, last_message };
  return change.kind === 'stored' ? afterMessage(next, change.message, memberId) : next;
}

function afterMessage(chat: Chat, message: Message, memberId: string): Chat | null {
  const isIncoming = message.sender_id !== memberId;

  if (changesPinsOrMentions(chat, message, memberId)) return null;

  if (message.sent_at <= chat.active_at) {
    const isRead = reaches(memberOf(chat, memberId)?.last_read_at, message);
    return isIncoming && !isRead && message.deleted_for_all ? null : chat;
  }

  if (message.notice || !isShowable(message)) return null;
  const unread = isIncoming ? unreadWith(chat, message) : {};
  return { ...chat, ...unread, last_message: message, active_at: message.sent_at };
}

function changesPinsOrMentions(chat: Chat, message: Message, memberId: string): boolean {
  const { pinned_ids = [], unread_mentions = [] } = chat;
  const { id, mentions = [] } = message;

  return (
    pinned_ids.includes(id) ||
    unread_mentions.some(mention => mention.id === id) ||
    mentions.some(mention => mention.profile_id === memberId)
  );
}
