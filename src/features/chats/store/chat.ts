import {
  conversationSchema,
  messageSchema,
  timeSchema,
  type Member,
  type Message,
} from '@tapri/contract';
import { difference, omit, pick, sortBy } from 'es-toolkit';
import * as z from 'zod';

/** A conversation as the phone holds it, exact as of its `revision`. */
export const chatSchema = conversationSchema.omit({ last_message: true }).extend({
  /** Each message once, whether it is in the timeline or only quoted from it. */
  messages: z.record(z.string(), messageSchema),
  /** The ids in `messages`, oldest first. */
  order: z.array(z.string()),
  /** Deleted for this member. A page that was already on its way must not bring them back. */
  hiddenIds: z.array(z.string()),
  /** Every message from this time on is held. Null when the whole history is. */
  completeFrom: timeSchema.nullable(),
  /** An earlier unbroken run, around a message that was jumped to. */
  excerpt: z.object({ from: timeSchema.nullable(), to: timeSchema }).nullable(),
  /** The revision at which the messages were last thrown away and fetched afresh. */
  startedAt: z.int(),
  /** The newest incoming message that has been on screen here. */
  seen: messageSchema.pick({ id: true, sent_at: true }).nullable(),
  draft: z.string(),
});

export type Chat = z.infer<typeof chatSchema>;

/** The times between which no message is missing. Null is the start or the end of the chat. */
export interface Span {
  from: string | null;
  to: string | null;
}

/** Adds messages in any order, any number of times. The newest version of each wins. */
export function withMessages(chat: Chat, incoming: Message[]): Chat {
  const fresh = incoming.filter(
    ({ id, revision }) =>
      revision > (chat.messages[id]?.revision ?? -1) && !chat.hiddenIds.includes(id),
  );
  if (fresh.length === 0) return chat;

  const messages = { ...chat.messages };
  for (const message of fresh) messages[message.id] = message;

  const order = sortBy(Object.values(messages), ['sent_at']).map(message => message.id);
  return { ...chat, messages, order };
}

export function withHidden(chat: Chat, ids: string[]): Chat {
  return {
    ...chat,
    messages: omit(chat.messages, ids),
    order: difference(chat.order, ids),
    hiddenIds: [...chat.hiddenIds, ...ids],
  };
}

export function shownSpanOf(chat: Chat): Span {
  return chat.excerpt ?? { from: chat.completeFrom, to: null };
}

/** A span that reaches the newest run becomes part of it. */
export function withShownSpan(chat: Chat, { from, to }: Span): Chat {
  const isApart = to !== null && to < (chat.completeFrom ?? '');

  return isApart
    ? { ...chat, excerpt: { from, to } }
    : { ...chat, excerpt: null, completeFrom: from };
}

/** The unbroken run of messages that the conversation screen shows. */
export function timelineOf(chat: Chat): Message[] {
  const { from, to } = shownSpanOf(chat);

  return chat.order
    .flatMap(id => chat.messages[id] ?? [])
    .filter(({ sent_at }) => sent_at >= (from ?? sent_at) && sent_at <= (to ?? sent_at));
}

export function lastMessageOf(chat: Chat): Message | undefined {
  return chat.messages[chat.order.at(-1) ?? ''];
}

export function memberOf(chat: Chat | undefined, profileId: string): Member | undefined {
  return chat?.members.find(member => member.profile_id === profileId);
}

/** The newest messages, and those that they quote. */
export function withOnlyNewest(chat: Chat, count: number): Chat {
  const timeline = timelineOf({ ...chat, excerpt: null });
  const newest = timeline.slice(-count);
  const keptIds = new Set(newest.flatMap(message => [message.id, message.reply_to_id]));
  keptIds.add(chat.order.at(-1) ?? null);

  const order = chat.order.filter(id => keptIds.has(id));
  const completeFrom =
    newest[0] && newest.length < timeline.length ? newest[0].sent_at : chat.completeFrom;

  return {
    ...chat,
    messages: pick(chat.messages, order),
    order,
    completeFrom,
    excerpt: null,
    hiddenIds: [],
  };
}
