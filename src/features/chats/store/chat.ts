import {
  conversationSchema,
  messageSchema,
  timeSchema,
  type Member,
  type Message,
} from '@tapri/contract';
import { difference, omit, pick } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import * as z from 'zod';

/** A conversation as the phone holds it, exact as of its `revision`. */
export const chatSchema = conversationSchema.omit({ last_message: true }).extend({
  /** Each message once, whether it is in the timeline or only quoted from it. */
  messages: z.record(z.string(), messageSchema),
  /** The ids in `messages`, oldest first. */
  order: z.array(z.string()),
  /** Deleted for this member. A page that was already on its way must not bring them back. */
  hiddenIds: z.array(z.string()),
  /** Each message's file. It outlasts the saved messages, so that a deletion finds the download. */
  fileUrls: z.record(z.string(), z.string()),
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

const TRANSCRIPT_FIELDS = [
  'id',
  'kind',
  'messages',
  'order',
  'completeFrom',
  'excerpt',
  'startedAt',
] as const;

/** What the list of messages is drawn from. A receipt or a draft changes none of it. */
export type Transcript = Pick<Chat, (typeof TRANSCRIPT_FIELDS)[number]>;

export function transcriptOf(chat: Chat): Transcript {
  return pick(chat, TRANSCRIPT_FIELDS);
}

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

  const updated = { ...chat, messages: { ...chat.messages }, order: [...chat.order] };
  for (const message of fresh) {
    const { id, sent_at } = message;

    if (!updated.messages[id]) updated.order.splice(placeOf(updated, sent_at), 0, id);
    updated.messages[id] = message;
  }

  return withFilesOf(updated, fresh);
}

export function withFilesOf(chat: Chat, messages: Message[]): Chat {
  const fileUrls = { ...chat.fileUrls };

  for (const { id, attachment } of messages) {
    if (attachment) fileUrls[id] = attachment.url;
    else delete fileUrls[id];
  }
  return { ...chat, fileUrls };
}

/** How many held messages were sent before a time. */
function placeOf({ order, messages }: Transcript, time: string | null): number {
  if (time === null) return 0;

  // The search also passes `time` itself through the callback.
  return sortedIndexBy(order, time, id => messages[id]?.sent_at ?? time);
}

export function withHidden(chat: Chat, ids: string[]): Chat {
  if (ids.length === 0) return chat;

  return {
    ...chat,
    messages: omit(chat.messages, ids),
    fileUrls: omit(chat.fileUrls, ids),
    order: difference(chat.order, ids),
    hiddenIds: [...chat.hiddenIds, ...ids],
  };
}

export function shownSpanOf(chat: Transcript): Span {
  return chat.excerpt ?? { from: chat.completeFrom, to: null };
}

/** A span that reaches the newest run becomes part of it. */
export function withShownSpan(chat: Chat, { from, to }: Span): Chat {
  const isApart = to !== null && to < (chat.completeFrom ?? '');

  return isApart
    ? { ...chat, excerpt: { from, to } }
    : { ...chat, excerpt: null, completeFrom: from };
}

export function messagesIn(chat: Transcript, { from, to }: Span): Message[] {
  return chat.order
    .slice(placeOf(chat, from))
    .flatMap(id => chat.messages[id] ?? [])
    .filter(({ sent_at }) => to === null || sent_at <= to);
}

/** The unbroken run of messages that the conversation screen shows. */
export function timelineOf(chat: Transcript): Message[] {
  return messagesIn(chat, shownSpanOf(chat));
}

function messageAt({ messages, order }: Chat, place: number): Message | undefined {
  return messages[order.at(place) ?? ''];
}

export function lastMessageOf(chat: Chat): Message | undefined {
  return messageAt(chat, -1);
}

export function memberOf(chat: Chat | undefined, profileId: string): Member | undefined {
  return chat?.members.find(member => member.profile_id === profileId);
}

/** The newest messages, and those that they quote. */
export function withOnlyNewest(chat: Chat, count: number): Chat {
  const timelineLength = chat.order.length - placeOf(chat, chat.completeFrom);
  const oldestKept = timelineLength > count ? messageAt(chat, -count) : undefined;
  const completeFrom = oldestKept?.sent_at ?? chat.completeFrom;

  const newest = messagesIn(chat, { from: completeFrom, to: null });
  const keptIds = new Set(newest.flatMap(message => [message.id, message.reply_to_id]));
  keptIds.add(chat.order.at(-1) ?? null);
  const order = chat.order.filter(id => keptIds.has(id));

  return {
    ...chat,
    messages: pick(chat.messages, order),
    order,
    completeFrom,
    excerpt: null,
    hiddenIds: [],
  };
}
