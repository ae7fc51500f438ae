import { MESSAGE_PAGE_SIZE, type Message } from '@tapri/contract';
import { compact, difference, isEqual, omit, pickBy, sortBy, sum, sumBy } from 'es-toolkit';

import { createTurns } from '@shared/utils/turns';

import {
  END,
  pagesOver,
  START,
  timeOf,
  withSpan,
  type HeldHistory,
  type Page,
} from '../store/pages';
import type { EngineContext } from './context';
import { followFiles } from './downloads';
import { createHistoryDisk } from './historyDisk';

const MAX_PER_CHAT = 5000;
const MAX_IN_ALL = 100_000;

export interface HistoryUpdate {
  /** Picks the pages that have to be read from disk first. */
  needs?: (pages: Page[]) => Page[];
  change?: (history: HeldHistory) => Partial<HeldHistory>;
}

/** Moves chats' pages between the disk and the store. Its work runs in the order of the calls. */
export interface HeldHistories {
  update(chatId: string, update: HistoryUpdate): Promise<HeldHistory>;
  /** Writes every change, and drops from memory the chats that are not open. */
  save(): Promise<void>;
  /** The newest held messages of a chat that pass a test, up to about a page of them. */
  find(chatId: string, isWanted: (message: Message) => boolean, most?: number): Promise<Message[]>;
  close(): Promise<void>;
}

export function createHeldHistories(context: EngineContext): HeldHistories {
  const { store } = context;
  const disk = createHistoryDisk(context);
  const inTurn = createTurns();

  async function historyOf(chatId: string): Promise<HeldHistory> {
    const inMemory = store.getState().histories[chatId];

    return inMemory ?? { pages: await disk.readIndex(chatId), shown: null, restarts: 0 };
  }

  /** A chat always has a last page for new messages to land in. Its row is enough to start one. */
  function withLastPage(chatId: string, pages: Page[]): Page[] {
    const chat = store.getState().chats[chatId];
    if (!chat || pages.at(-1)?.to === END) return pages;

    const last = chat.last_message;
    return withSpan(pages, { from: last ? timeOf(last) : START, to: END }, compact([last]));
  }

  async function update(chatId: string, { needs, change }: HistoryUpdate): Promise<HeldHistory> {
    const held = await historyOf(chatId);
    const needed = needs?.(held.pages) ?? [];
    const read = await Promise.all(
      held.pages.map(async page => (needed.includes(page) ? disk.read(chatId, page) : page)),
    );
    const before = { ...held, pages: withLastPage(chatId, compact(read)) };
    const after = { ...before, ...change?.(before) };

    store.setState(({ histories }) => ({ histories: { ...histories, [chatId]: after } }));
    followFiles(context, before.pages, after.pages);
    return after;
  }

  /** Resolves with how many messages the chat then has on disk. */
  async function saveChat(chatId: string, most: number): Promise<number> {
    const held = await historyOf(chatId);
    const { pages } = held.shown ? held : await update(chatId, trimTo(most));

    await disk.write(chatId, pages);
    if (!held.shown) store.setState(({ histories }) => ({ histories: omit(histories, [chatId]) }));
    return sumBy(pages, page => page.count);
  }

  async function save(): Promise<void> {
    const { histories, chats } = store.getState();
    const chatIds = Object.keys(histories);
    if (chatIds.length === 0) return;

    const countsBefore = await disk.readCounts();
    const counts = { ...countsBefore };
    for (const id of chatIds) counts[id] = await saveChat(id, chats[id] ? MAX_PER_CHAT : 0);

    const quietestFirst = sortBy(Object.values(chats), ['active_at']);
    for (const { id } of quietestFirst) {
      const excess = sum(Object.values(counts)) - MAX_IN_ALL;
      if (excess <= 0) break;

      const count = counts[id] ?? 0;
      if (count > MESSAGE_PAGE_SIZE)
        counts[id] = await saveChat(id, Math.max(count - excess, MESSAGE_PAGE_SIZE));
    }
    if (!isEqual(counts, countsBefore)) await disk.writeCounts(pickBy(counts, count => count > 0));
  }

  return {
    update: (chatId, work) => inTurn(() => update(chatId, work)),
    save: () => inTurn(save),
    close: disk.close,

    async find(chatId, isWanted, most = MESSAGE_PAGE_SIZE) {
      const { pages } = await inTurn(() => historyOf(chatId));
      const found: Message[] = [];

      for (const page of [...pages].reverse()) {
        if (found.length >= most) break;
        found.push(...((await disk.read(chatId, page))?.messages?.filter(isWanted) ?? []));
      }
      return found;
    },
  };
}

/** The pages that go are read first, so that their downloads go with them. */
function trimTo(most: number): HistoryUpdate {
  return {
    needs: pages => pagesOver(most, pages),
    change: ({ pages }) => ({ pages: difference(pages, pagesOver(most, pages)) }),
  };
}
