import { type Message } from '@tapri/contract';
import { difference, isEqual, omit } from 'es-toolkit';
import * as z from 'zod';

import type { HistoryKey } from '@shared/storage/keys';
import { createStorage } from '@shared/storage/storage';

import type { Page, Span } from '../store/pages';
import { savedMessagesSchema } from '../store/savedShapes';
import type { EngineContext } from './context';

const indexSchema = z.array(z.object({ from: z.number(), to: z.number(), count: z.int() }));
const countsSchema = z.record(z.string(), z.int());

/** Each chat's pages on disk, and its index of them. */
export interface HistoryDisk {
  readIndex(chatId: string): Promise<Page[]>;
  /** Null for a page that cannot be read, which leaves a gap to fetch again. */
  read(chatId: string, page: Page): Promise<Page | null>;
  /** Makes these the chat's pages. */
  write(chatId: string, pages: Page[]): Promise<void>;
  /** How many messages each chat has on disk. */
  readCounts(): Promise<Record<string, number>>;
  writeCounts(counts: Partial<Record<string, number>>): Promise<void>;
  close(): Promise<void>;
}

export function createHistoryDisk({ device, log }: EngineContext): HistoryDisk {
  const storage = createStorage<HistoryKey>(device.historyStorage, log);
  const onDisk = new WeakSet<Message[]>();

  // A page is named by its span, so whichever index outlives a crash finds whole pages.
  const keyOf = (chatId: string, { from, to }: Span): HistoryKey => `page:${chatId}:${from}-${to}`;

  async function writeIndex(chatId: string, pages: Page[]): Promise<void> {
    const index = pages.map(page => omit(page, ['messages']));
    const before = await readIndex(chatId);
    if (isEqual(index, before)) return;

    if (index.length > 0) await storage.write(`index:${chatId}`, index);
    else await storage.remove(`index:${chatId}`);

    const keys = pages.map(page => keyOf(chatId, page));
    if (before.every(page => keys.includes(keyOf(chatId, page)))) return;

    for (const key of difference(await storage.keys(`page:${chatId}:`), keys))
      await storage.remove(key);
  }

  async function readIndex(chatId: string): Promise<Page[]> {
    return (await storage.read(`index:${chatId}`, indexSchema)) ?? [];
  }

  return {
    readIndex,
    readCounts: async () => (await storage.read('counts', countsSchema)) ?? {},
    writeCounts: counts => storage.write('counts', counts),
    close: storage.close,

    async read(chatId, page) {
      if (page.messages) return page;

      const messages = await storage.read(keyOf(chatId, page), savedMessagesSchema);
      if (!messages) return null;

      onDisk.add(messages);
      return { ...page, messages, count: messages.length };
    },

    async write(chatId, pages) {
      for (const { messages, ...span } of pages) {
        if (!messages || onDisk.has(messages)) continue;

        await storage.write(keyOf(chatId, span), messages);
        onDisk.add(messages);
      }
      await writeIndex(chatId, pages);
    },
  };
}
