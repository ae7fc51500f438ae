import {
  chatArrangementSchema,
  isErrorCode,
  messageDeletionSchema,
  messageEditSchema,
  newMessageSchema,
  timeSchema,
  type ErrorCode,
} from '@tapri/contract';
import * as z from 'zod';

import { localFileSchema } from '@shared/device/media';

import { withHidden, type Chat } from './chat';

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
});

const actionSchema = z.discriminatedUnion('kind', [
  sendSchema,
  chatArrangementSchema.omit({ conversation_id: true }).extend({ kind: z.literal('arrange') }),
  messageEditSchema.extend({ kind: z.literal('edit') }),
  messageDeletionSchema.extend({ kind: z.literal('delete') }),
]);

export const outgoingSchema = entrySchema.and(actionSchema);

export type Action = z.infer<typeof actionSchema>;
export type Outgoing = z.infer<typeof outgoingSchema>;
export type OutgoingMessage = Extract<Outgoing, { kind: 'send' }>;

export function unsentMessagesIn(outbox: Outgoing[], chatId: string): OutgoingMessage[] {
  return outbox
    .filter(outgoing => outgoing.chatId === chatId)
    .filter(outgoing => outgoing.kind === 'send');
}

/** The chat as it will be once the server has the edits and deletions that are waiting. */
export function withWaitingChanges(chat: Chat, outbox: Outgoing[]): Chat {
  return outbox.reduce(withChange, chat);
}

function withChange(chat: Chat, change: Outgoing): Chat {
  if (change.kind === 'send' || change.kind === 'arrange') return chat;
  if (change.kind === 'delete' && change.scope === 'me')
    return withHidden(chat, [change.message_id]);

  const message = chat.messages[change.message_id];
  if (!message || message.deleted_for_all) return chat;

  const fields =
    change.kind === 'edit'
      ? { body: change.body, edited_at: change.writtenAt }
      : {
          deleted_for_all: true,
          body: null,
          attachment: null,
          reply_to_id: null,
          post_id: null,
          edited_at: null,
        };
  return { ...chat, messages: { ...chat.messages, [message.id]: { ...message, ...fields } } };
}
