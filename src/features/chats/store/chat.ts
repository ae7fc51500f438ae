import { conversationSchema, messageSchema, timeSchema, type Message } from '@tapri/contract';
import { pick, sortBy } from 'es-toolkit';
import * as z from 'zod';

/** A conversation as the phone holds it, exact as of its `revision`. */
export const chatSchema = conversationSchema.omit({ last_message: true }).extend({
  messages: z.record(z.string(), messageSchema),
  /** The ids in `messages`, oldest first. */
  order: z.array(z.string()),
  /** Every message from this time on is held. Null when the whole history is. */
  completeFrom: timeSchema.nullable(),
  /** The revision at which the messages were last thrown away and fetched afresh. */
  startedAt: z.int(),
  /** The newest incoming message that has been on screen here. */
  seen: messageSchema.pick({ id: true, sent_at: true }).nullable(),
  draft: z.string(),
});

export type Chat = z.infer<typeof chatSchema>;

/** Adds messages in any order, any number of times. The newest version of each wins. */
export function withMessages(chat: Chat, incoming: Message[]): Chat {
  const fresh = incoming.filter(
    ({ id, revision }) => revision > (chat.messages[id]?.revision ?? -1),
  );
  if (fresh.length === 0) return chat;

  const messages = { ...chat.messages };
  for (const message of fresh) messages[message.id] = message;

  const order = sortBy(Object.values(messages), ['sent_at']).map(message => message.id);
  return { ...chat, messages, order };
}

/** The unbroken run of messages that ends with the newest. */
export function timelineOf({ messages, order, completeFrom }: Chat): Message[] {
  return order
    .flatMap(id => messages[id] ?? [])
    .filter(({ sent_at }) => sent_at >= (completeFrom ?? ''));
}

export function lastMessageOf(chat: Chat): Message | undefined {
  return chat.messages[chat.order.at(-1) ?? ''];
}

export function withOnlyNewest(chat: Chat, count: number): Chat {
  const timeline = timelineOf(chat);
  const kept = timeline.slice(-count);
  const order = kept.map(message => message.id);
  const completeFrom =
    kept[0] && kept.length < timeline.length ? kept[0].sent_at : chat.completeFrom;

  return { ...chat, messages: pick(chat.messages, order), order, completeFrom };
}
