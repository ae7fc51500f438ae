import {
  MESSAGE_PAGE_SIZE,
  type CatchUp,
  type ChatChange,
  type Message,
  type Receipt,
  type ResponseEvent,
  type Revisions,
} from '@tapri/contract';
import { omit } from 'es-toolkit';

import { memberOf, messagesIn, withHidden, withMessages, type Chat } from './chat';
import { reaches } from './marks';
import { hasContent } from './messageActions';
import { withResponse } from './responses';

type Chats = Record<string, Chat>;

function isOwnRead(chat: Chat, { profile_id, last_read_at }: Receipt, memberId: string): boolean {
  return profile_id === memberId && last_read_at !== memberOf(chat, memberId)?.last_read_at;
}

/** The phone can count what a receipt leaves unread only if it holds all of it, as it then was. */
export function needsServerCount(chat: Chat, receipt: Receipt, memberId: string): boolean {
  if (!isOwnRead(chat, receipt, memberId)) return false;

  const from = receipt.last_read_at;
  const lacksSome = (from ?? '') < (chat.completeFrom ?? '');
  const rest = messagesIn(chat, { from, to: null });

  return lacksSome || rest.some(message => message.revision > receipt.revision);
}

export function applyReceipt(chat: Chat, receipt: Receipt, memberId: string): Chat {
  const { profile_id, last_delivered_at, last_read_at } = receipt;
  const members = chat.members.map(member =>
    member.profile_id === profile_id ? { ...member, last_delivered_at, last_read_at } : member,
  );
  if (!isOwnRead(chat, receipt, memberId)) return { ...chat, members };

  const marked = { ...chat, members };
  const unread = messagesIn(chat, { from: last_read_at, to: null }).filter(message =>
    isUnread(marked, message, memberId),
  );
  return { ...marked, unread_count: unread.length };
}

export function applyNewMessage(chat: Chat, message: Message, memberId: string): Chat {
  const unread_count = chat.unread_count + (isUnread(chat, message, memberId) ? 1 : 0);

  return withMessages({ ...chat, unread_count, active_at: message.sent_at }, [message]);
}

export function applyUpdatedMessage(chat: Chat, message: Message, memberId: string): Chat {
  const stopsCounting =
    message.deleted_for_all && isUnread(chat, { ...message, deleted_for_all: false }, memberId);

  return withMessages({ ...chat, unread_count: chat.unread_count - (stopsCounting ? 1 : 0) }, [
    message,
  ]);
}

export function applyResponse(
  chat: Chat,
  message: Message,
  { profile_id, emoji, paid, revision }: ResponseEvent,
): Chat {
  return withMessages(chat, [{ ...withResponse(message, { profile_id, emoji, paid }), revision }]);
}

/** Follows the server's `isUnread`. */
function isUnread(chat: Chat, message: Message, memberId: string): boolean {
  const isRead = reaches(memberOf(chat, memberId)?.last_read_at, message);

  return message.sender_id !== memberId && !message.notice && hasContent(message) && !isRead;
}

/** `asked` holds the revisions that the request carried. */
export function applyCatchUp(chats: Chats, answer: CatchUp, asked: Revisions): Chats {
  const result: Chats = omit(chats, answer.removed_ids);

  for (const change of answer.changes) {
    const { id, revision } = change.conversation;
    const held = chats[id];
    const liveEventsGotFurther = held && held.revision !== asked[id] && held.revision >= revision;

    if (!liveEventsGotFurther) result[id] = applyChange(held, change);
  }

  return result;
}

function applyChange(held: Chat | undefined, change: ChatChange): Chat {
  const { last_message, ...conversation } = change.conversation;
  const chat = held && !change.restart ? { ...held, ...conversation } : startAfresh(held, change);
  const messages = last_message ? [...change.messages, last_message] : change.messages;

  return withMessages(withHidden(chat, change.hidden_ids), messages);
}

function startAfresh(
  held: Chat | undefined,
  { conversation, messages, restart }: ChatChange,
): Chat {
  const endOfFullPage = restart ? messages[MESSAGE_PAGE_SIZE - 1] : undefined;

  return {
    ...omit(conversation, ['last_message']),
    messages: {},
    order: [],
    hiddenIds: [],
    fileUrls: {},
    completeFrom: endOfFullPage?.sent_at ?? null,
    excerpt: null,
    startedAt: conversation.revision,
    seen: held?.seen ?? null,
    draft: held?.draft ?? '',
  };
}
