import { omit } from 'es-toolkit';
import * as z from 'zod';

import type { Storage } from '../storage';

// These describe format 1, and match nothing that has already been migrated.

const outgoingSchema = z.looseObject({ id: z.string(), chatId: z.string() });
const markSchema = z.object({ id: z.string(), sent_at: z.string() });

const chatSchema = z.looseObject({
  id: z.string(),
  active_at: z.string(),
  unread_count: z.number(),
  messages: z.record(z.string(), markSchema.loose()),
  order: z.array(z.string()),
  completeFrom: z.string().nullable(),
  seen: markSchema.nullable(),
  draft: z.string(),
});

const healthSchema = z.looseObject({
  clearedAt: z.string().nullable(),
  unsent: z.record(z.string(), z.object({ checkIn: z.unknown(), refusal: z.string().nullable() })),
});

const queriesSchema = z.object({
  buster: z.string(),
  clientState: z.object({
    queries: z.array(z.object({ queryHash: z.string(), state: z.object({ data: z.unknown() }) })),
  }),
});

type Chat = z.infer<typeof chatSchema>;

/** Gathers all that waits in one outbox, and divides each chat into a row, a draft and a page. */
export async function toFormat2(storage: Storage<string>, history: Storage<string>): Promise<void> {
  for (const outgoing of await storage.readAll('outbox:', outgoingSchema)) {
    const { id, kind, position, writtenAt, failure, ...payload } = outgoing;

    await writeEntry(storage, id, { kind, position, writtenAt, failure, payload });
  }

  const chats = await storage.readAll('chat:', chatSchema);
  for (const chat of chats) await divideChat(chat, storage, history);

  await moveCheckIns(storage);
  await keepOnlyTiles(storage);
}

async function divideChat(
  { messages, order, completeFrom, seen, draft, ...row }: Chat,
  storage: Storage<string>,
  history: Storage<string>,
): Promise<void> {
  const chatId = row.id;
  const from = completeFrom ? Date.parse(completeFrom) : 0;
  const to = Number.MAX_SAFE_INTEGER;
  const held = order.flatMap(id => messages[id] ?? []);
  const timeline = held.filter(message => Date.parse(message.sent_at) >= from);
  const quoted = held.slice(0, held.length - timeline.length).map(message => {
    const time = Date.parse(message.sent_at);
    return { from: time, to: time + 1, messages: [message] };
  });
  const pages = [...quoted, { from, to, messages: timeline }];

  for (const page of pages)
    await history.write(`page:${chatId}:${page.from}-${page.to}`, page.messages);
  await history.write(
    `index:${chatId}`,
    pages.map(page => ({ from: page.from, to: page.to, count: page.messages.length })),
  );

  if (draft) await storage.write(`draft:${chatId}`, { id: chatId, text: draft });
  if (seen && row.unread_count > 0) {
    const payload = { conversation_id: chatId, message_id: seen.id };
    await writeEntry(storage, `read:${chatId}`, { kind: 'read', payload });
  }

  // Last, because it replaces what the steps above read.
  await storage.write(`chat:${chatId}`, {
    ...omit(row, ['hiddenIds', 'fileUrls', 'excerpt', 'startedAt']),
    last_message: held.at(-1) ?? null,
    seenAt: seen?.sent_at ?? null,
    epoch: null,
  });
}

async function moveCheckIns(storage: Storage<string>): Promise<void> {
  const health = await storage.read('health', healthSchema);
  if (!health) return;

  for (const [day, { checkIn, refusal }] of Object.entries(health.unsent)) {
    const payload = { day, checkIn, untouched: [], clearedAt: health.clearedAt };
    await writeEntry(storage, `check-in:${day}`, { kind: 'check-in', failure: refusal, payload });
  }
  await storage.write('health', omit(health, ['unsent']));
}

/** Home needs its tiles to open what works offline. The other queries are fetched again. */
async function keepOnlyTiles(storage: Storage<string>): Promise<void> {
  const saved = await storage.read('queries', queriesSchema);
  const tiles = saved?.clientState.queries.find(query => query.queryHash === '["tiles"]');

  if (saved && tiles) {
    await storage.write(`query:${tiles.queryHash}`, {
      appVersion: saved.buster,
      queryKey: ['tiles'],
      updatedAt: 0,
      data: tiles.state.data,
    });
  }
  await storage.remove('queries');
}

function writeEntry(
  storage: Storage<string>,
  id: string,
  fields: { [field: string]: unknown; payload: Record<string, unknown> },
): Promise<void> {
  const { file, ...payload } = fields.payload;
  const unplaced = { position: 0, writtenAt: new Date().toISOString(), failure: null };
  const files = file ? [file] : [];

  return storage.write(`outbox:${id}`, {
    id,
    ...unplaced,
    ...fields,
    payload,
    files,
    uploadIds: [],
  });
}
