import { MAX_PINS, messagePinSchema } from '@tapri/contract';
import { without } from 'es-toolkit';
import * as z from 'zod';

import type { Chat } from '@features/messages';
import { defineKind, entriesOf, type Entry } from '@shared/outbox/entry';

export const PIN = defineKind({
  name: 'pin',
  nature: 'change',
  schema: messagePinSchema.extend({ chatId: z.string() }),
  laneOf: ({ chatId }) => chatId,
});

/** The latest pin first, with the changes that still wait in the outbox. */
export function pinnedIdsOf(chat: Chat | undefined, entries: Entry[]): string[] {
  let ids = chat?.pinned_ids ?? [];

  for (const { payload } of entriesOf(PIN, entries)) {
    if (payload.chatId !== chat?.id) continue;

    const others = without(ids, payload.message_id);
    ids = payload.pinned ? [payload.message_id, ...others].slice(0, MAX_PINS) : others;
  }

  return ids;
}
