import * as z from 'zod';

import { conversationSchema } from './chats';
import { messageSchema, responseSchema, type Message } from './messages';

// The server is always newer than some phones. These read its answers so that what a build does
// not know costs one item at most.

export const APP_VERSION_HEADER = 'App-Version';

/** An array without the items that this build cannot read. */
export function readableItemsOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform(items =>
      items.map(raw => item.safeParse(raw)).flatMap(read => (read.success ? [read.data] : [])),
    );
}

const contentSchema = messageSchema.pick({ card: true, notice: true, attachment: true });

/** Sets aside content of an unknown kind as `unreadable`, which a later build parses again. */
export const heardMessageSchema: z.ZodType<Message> = messageSchema
  .extend({
    card: z.unknown().optional(),
    notice: z.unknown(),
    attachment: z.unknown(),
    responses: z.array(responseSchema.loose()).optional(),
    unreadable: z.unknown().optional(),
  })
  .loose()
  .transform(({ card, notice, attachment, unreadable, ...envelope }) => {
    const content = unreadable ?? { card, notice, attachment };
    const known = contentSchema.safeParse(content).data;

    return { ...envelope, ...(known ?? { notice: null, attachment: null, unreadable: content }) };
  });

export const heardConversationSchema = conversationSchema.extend({
  last_message: heardMessageSchema.nullable(),
});
