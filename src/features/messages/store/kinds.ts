import {
  attachmentSchema,
  chatArrangementSchema,
  clientIdSchema,
  heardMessageSchema,
  messageDeletionSchema,
  messageEditSchema,
  messageIdSchema,
  messageMarkSchema,
  newMessageSchema,
  responseChangeSchema,
  type MessageMark,
} from '@tapri/contract';
import * as z from 'zod';

import { defineKind, type EntryOf, type Kind } from '@shared/outbox/entry';

const inChat = { chatId: z.string() };

/** All that is done in one chat reaches the server in the order in which it was done. */
const laneOf = ({ chatId }: { chatId: string }): string => chatId;

const sendSchema = z.object({
  /** An entry's file becomes the content's attachment. */
  content: z.object(newMessageSchema.shape).omit({ conversation_id: true, client_id: true }),
  /** Makes it a forward, for which the server copies this message. */
  original: messageIdSchema.extend({ attachment: attachmentSchema.nullable() }).optional(),
  /** Its words were changed while it was pending, so the server may have the first ones. */
  isEdited: z.boolean().optional(),
});

export const SEND = defineKind({
  name: 'send',
  nature: 'message',
  schema: sendSchema.extend(inChat),
  laneOf,
});

export const WITHDRAW = defineKind({
  name: 'withdraw',
  nature: 'change',
  schema: clientIdSchema.extend(inChat),
  laneOf,
});

export const EDIT = defineKind({
  name: 'edit',
  nature: 'change',
  schema: messageEditSchema.extend(inChat),
  laneOf,
});

export const DELETE = defineKind({
  name: 'delete',
  nature: 'change',
  schema: messageDeletionSchema.extend(inChat),
  laneOf,
});

export const RESPOND = defineKind({
  name: 'respond',
  nature: 'change',
  schema: responseChangeSchema.extend(inChat),
  laneOf,
});

export const ARRANGE = defineKind({
  name: 'arrange',
  nature: 'change',
  schema: chatArrangementSchema.omit({ conversation_id: true }).extend(inChat),
  laneOf,
});

export const STAR = defineKind({
  name: 'star',
  nature: 'change',
  schema: z.object({ message: heardMessageSchema, isStarred: z.boolean() }),
  laneOf: () => 'stars',
  subjectOf: ({ message }) => message.id,
});

/** A mark covers all before it, so only a chat's latest has to go. */
function markKind(name: 'delivered' | 'read'): Kind<MessageMark> {
  return {
    name,
    nature: 'mark',
    schema: messageMarkSchema,
    laneOf: () => name,
    subjectOf: mark => mark.conversation_id,
  };
}

export const DELIVERED = markKind('delivered');
export const READ = markKind('read');

export type Send = z.infer<typeof sendSchema>;
export type OutgoingMessage = EntryOf<typeof SEND>;
