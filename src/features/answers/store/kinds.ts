import { messageIdSchema } from '@tapri/contract';
import * as z from 'zod';

import { defineKind, entriesOf, type Entry } from '@shared/outbox/entry';

/** Closes a poll, or calls off a plan. */
export const CLOSE = defineKind({
  name: 'close',
  nature: 'change',
  schema: messageIdSchema.extend({ chatId: z.string() }),
  laneOf: ({ chatId }) => chatId,
});

export function isClosing(entries: Entry[], messageId: string | undefined): boolean {
  return entriesOf(CLOSE, entries).some(({ payload }) => payload.message_id === messageId);
}
