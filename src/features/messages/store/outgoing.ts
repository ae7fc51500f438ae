import { withoutContent, type Message } from '@tapri/contract';
import { omit } from 'es-toolkit';

import { entriesOf, isOfKind, type Entry, type Kind } from '@shared/outbox/entry';

import { hasContent } from './content';
import { DELETE, EDIT, RESPOND, SEND, WITHDRAW, type OutgoingMessage, type Send } from './kinds';
import { responseOf, withResponse } from './responses';

export function toForward({ id, body, post_id, card, attachment }: Message): Send {
  return { content: { body, post_id, card }, original: { message_id: id, attachment } };
}

export function unsentMessagesIn(entries: Entry[], chatId: string): OutgoingMessage[] {
  return entriesOf(SEND, entries).filter(({ payload }) => payload.chatId === chatId);
}

/** The entries that change a chat's stored messages. */
export function waitingChangesIn(entries: Entry[], chatId: string): Entry[] {
  const kinds: Kind<{ chatId: string }>[] = [EDIT, DELETE, RESPOND, WITHDRAW];

  return entries.filter(entry =>
    kinds.some(kind => isOfKind(kind, entry) && entry.payload.chatId === chatId),
  );
}

/** A message as it will be once the server has what waits. Null if it is being deleted for me. */
export function withWaitingChanges(
  message: Message,
  entries: Entry[],
  memberId: string,
): Message | null {
  return entries.reduce<Message | null>(
    (current, entry) => current && afterEntry(current, entry, memberId),
    message,
  );
}

function afterEntry(message: Message, entry: Entry, memberId: string): Message | null {
  const { id, client_id, sender_id } = message;

  if (isOfKind(DELETE, entry) && entry.payload.message_id === id)
    return entry.payload.scope === 'me' ? null : erased(message);

  if (isOfKind(WITHDRAW, entry) && entry.payload.client_id === client_id && sender_id === memberId)
    return erased(message);

  if (isOfKind(EDIT, entry) && entry.payload.message_id === id && hasContent(message))
    return { ...message, body: entry.payload.body, edited_at: entry.writtenAt };

  if (isOfKind(RESPOND, entry) && entry.payload.message_id === id) {
    const change = omit(entry.payload, ['chatId', 'message_id']);
    return withResponse(message, { ...responseOf(message, memberId), ...change });
  }

  return message;
}

function erased(message: Message): Message {
  return { ...withoutContent(message), deleted_for_all: true };
}
