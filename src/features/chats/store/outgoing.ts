import {
  attachmentSchema,
  chatArrangementSchema,
  isErrorCode,
  messageDeletionSchema,
  messageEditSchema,
  messageIdSchema,
  newMessageSchema,
  responseChangeSchema,
  timeSchema,
  withoutContent,
  type ErrorCode,
  type Message,
} from '@tapri/contract';
import { isEqual } from 'es-toolkit';
import * as z from 'zod';

import { localFileSchema } from '@shared/device/media';

import { withHidden, type Chat } from './chat';
import { responseOf, withResponse } from './responses';

const entrySchema = z.object({
  /** For a new message, this is its client id. */
  id: z.string(),
  chatId: z.string(),
  /** Its place in the outbox. The phone's clock can jump, so it is not a time. */
  position: z.int(),
  writtenAt: timeSchema,
  /** Why it was refused. It then waits for Retry or Delete, and holds up nothing. */
  failure: z.custom<ErrorCode>(isErrorCode).nullable(),
});

const sendSchema = z.object({
  kind: z.literal('send'),
  content: z.object(newMessageSchema.shape).omit({ conversation_id: true, client_id: true }),
  /** Uploaded first. The upload's id then becomes the content's `attachment_id`. */
  file: localFileSchema.optional(),
  /** Makes it a forward. The server copies this message, and `content` only shows meanwhile. */
  original: messageIdSchema.extend({ attachment: attachmentSchema.nullable() }).optional(),
});

const actionSchema = z.discriminatedUnion('kind', [
  sendSchema,
  chatArrangementSchema.omit({ conversation_id: true }).extend({ kind: z.literal('arrange') }),
  messageEditSchema.extend({ kind: z.literal('edit') }),
  messageDeletionSchema.extend({ kind: z.literal('delete') }),
  responseChangeSchema.extend({ kind: z.literal('respond') }),
]);

export const outgoingSchema = entrySchema.and(actionSchema);

export type Send = z.infer<typeof sendSchema>;
export type Action = z.infer<typeof actionSchema>;
export type Outgoing = z.infer<typeof outgoingSchema>;
export type OutgoingMessage = Extract<Outgoing, { kind: 'send' }>;

type Change = Extract<Outgoing, { message_id: string }>;

export function toForward({ id, body, post_id, card, attachment }: Message): Send {
  return {
    kind: 'send',
    content: { body, post_id, card },
    original: { message_id: id, attachment },
  };
}

export function unsentMessagesIn(outbox: Outgoing[], chatId: string): OutgoingMessage[] {
  return outbox
    .filter(outgoing => outgoing.chatId === chatId)
    .filter(outgoing => outgoing.kind === 'send');
}

/** Whether the phone's copy of a chat already shows what an entry asks for. */
export function holdsResultOf(
  outgoing: Outgoing,
  chat: Chat | undefined,
  memberId: string,
): boolean {
  if (!chat) return false;
  if (outgoing.kind === 'arrange') return chat.preferences[outgoing.preference] === outgoing.value;
  if (outgoing.kind === 'send')
    return chat.order.findLast(id => chat.messages[id]?.client_id === outgoing.id) !== undefined;

  const message = chat.messages[outgoing.message_id];
  if (!message) return chat.hiddenIds.includes(outgoing.message_id);
  if (outgoing.kind === 'edit') return message.body === outgoing.body;
  if (outgoing.kind === 'delete') return outgoing.scope === 'everyone' && message.deleted_for_all;

  return isEqual(message.responses, afterChange(message, outgoing, memberId).responses);
}

/** The chat as it will be once the server has the member's changes that are waiting. */
export function withWaitingChanges(chat: Chat, outbox: Outgoing[], memberId: string): Chat {
  return outbox
    .filter(outgoing => 'message_id' in outgoing)
    .reduce((changed, change) => withChange(changed, change, memberId), chat);
}

function withChange(chat: Chat, change: Change, memberId: string): Chat {
  if (change.kind === 'delete' && change.scope === 'me')
    return withHidden(chat, [change.message_id]);

  const message = chat.messages[change.message_id];
  if (!message || message.deleted_for_all) return chat;

  return {
    ...chat,
    messages: { ...chat.messages, [message.id]: afterChange(message, change, memberId) },
  };
}

function afterChange(message: Message, change: Change, memberId: string): Message {
  if (change.kind === 'edit') return { ...message, body: change.body, edited_at: change.writtenAt };
  if (change.kind === 'delete') return { ...withoutContent(message), deleted_for_all: true };

  const before = responseOf(message, memberId);
  const { emoji = before.emoji, paid = before.paid } = change;
  return withResponse(message, { ...before, emoji, paid });
}
