import type { Message } from '@tapri/contract';
import { partition } from 'es-toolkit';

import { ApiError } from '@shared/services/apiError';

import { chatService } from '../services/chatService';
import {
  END,
  findIn,
  messagesIn,
  overlap,
  spanOf,
  START,
  timeOf,
  widened,
  type HeldHistory,
  type Page,
  type Span,
} from '../store/pages';
import type { EngineContext } from './context';
import type { HeldHistories } from './heldHistories';
import { eachAlone, type Fetched, type HistorySync } from './historySync';

/** Chooses which part of an open chat is shown. It reads the disk first, and then the server. */
export interface ChatHistory {
  /** Shows a chat's newest messages. Returns the function that closes it again. */
  open(chatId: string): () => void;
  loadOlder(chatId: string): Promise<void>;
  loadNewer(chatId: string): Promise<void>;
  /** Holds one message, such as a quoted one, without showing it. */
  loadMessage(chatId: string, messageId: string): Promise<Message>;
  /** Shows a message with a screenful on each side, however far back it is. */
  showAround(chatId: string, messageId: string): Promise<void>;
  /** The same for whichever message was the first after a time. */
  showAfter(chatId: string, time: string): Promise<void>;
  showNewest(chatId: string): Promise<void>;
}

const PAST_THE_END = { from: END, to: END };
const NEIGHBOURS_WANTED = 20;

export function createHistory(
  { api, socket, log }: EngineContext,
  held: HeldHistories,
  sync: HistorySync,
): ChatHistory {
  /** A chat is in here once for each screen that shows it. */
  const openIds: string[] = [];

  function read(chatId: string, span: Span): Promise<HeldHistory> {
    return held.update(chatId, { needs: pages => pages.filter(page => overlap(page, span)) });
  }

  async function fetchBeyond(chatId: string, span: Span, end: keyof Span): Promise<Fetched[]> {
    const query = end === 'from' ? { cursor: toTime(span.from) } : { after: toTime(span.to - 1) };
    const { items: messages, next_cursor } = await chatService.history(api, chatId, query);
    const last = next_cursor ? Date.parse(next_cursor) : null;

    return end === 'from'
      ? [{ messages, span: { from: last ?? START, to: span.from } }]
      : [{ messages, span: { from: span.to, to: last ? last + 1 : END } }];
  }

  async function widenFromDisk(chatId: string, span: Span, end: keyof Span): Promise<Span> {
    const { pages } = await held.update(chatId, { needs: beyond(span, end) });

    return widened(onlyRead(pages), span, end);
  }

  async function widen(chatId: string, span: Span, end: keyof Span): Promise<Span> {
    if (span[end] === START || span[end] === END) return span;

    const fromDisk = await widenFromDisk(chatId, span, end);
    if (fromDisk !== span) return fromDisk;

    await sync.fill(chatId, () => fetchBeyond(chatId, span, end));
    return widenFromDisk(chatId, span, end);
  }

  async function showIf(
    chatId: string,
    shown: Span,
    isStillWanted: (now: HeldHistory) => boolean,
  ): Promise<void> {
    await held.update(chatId, {
      change: now => (now.shown && isStillWanted(now) ? { shown } : {}),
    });
  }

  async function extend(chatId: string, end: keyof Span): Promise<void> {
    const { shown } = await held.update(chatId, {});

    if (shown) await showIf(chatId, await widen(chatId, shown, end), now => now.shown === shown);
  }

  async function showNewest(chatId: string): Promise<void> {
    await held.update(chatId, {
      needs: beyond(PAST_THE_END, 'from'),
      change({ pages, shown }) {
        if (!openIds.includes(chatId)) return { shown: null };

        return shown?.to === END ? {} : { shown: widened(onlyRead(pages), PAST_THE_END, 'from') };
      },
    });
  }

  async function loadMessage(chatId: string, messageId: string): Promise<Message> {
    let message = findIn(await held.update(chatId, {}), messageId);
    if (message) return message;

    // Nothing says which page holds it, so asking is quicker than reading them all.
    if (!socket.isConnected()) [message] = await held.find(chatId, ({ id }) => id === messageId, 1);
    await sync.fill(chatId, async () => {
      message ??= await chatService.message(api, messageId);
      return eachAlone([message]);
    });

    const current = message && findIn(await read(chatId, spanOf(message)), messageId);
    if (!current) throw new ApiError('not_found');
    return current;
  }

  async function showAt(chatId: string, time: number): Promise<void> {
    const moment = { from: time, to: time + 1 };
    const { pages, shown, restarts } = await read(chatId, moment);
    const run = [shown, ...pages].find(span => span && overlap(span, moment));
    if (!run) return;

    const [earlier, later] = partition(messagesIn(pages, run), message => timeOf(message) < time);
    // The message shows even if its neighbours cannot be had. Scrolling then asks again.
    const withNeighbours = async (end: keyof Span, count: number): Promise<Span> =>
      count < NEIGHBOURS_WANTED ? widen(chatId, run, end).catch(() => run) : run;

    const [{ from }, { to }] = await Promise.all([
      withNeighbours('from', earlier.length),
      withNeighbours('to', later.length),
    ]);
    await showIf(chatId, { from, to }, now => now.restarts === restarts);
  }

  async function showAround(chatId: string, messageId: string): Promise<void> {
    await showAt(chatId, timeOf(await loadMessage(chatId, messageId)));
  }

  async function showAfter(chatId: string, time: string): Promise<void> {
    const from = Date.parse(time) + 1;
    const { pages } = await held.update(chatId, {});

    if (!pages.some(page => overlap(page, { from, to: from + 1 })))
      await sync.fill(chatId, () => fetchBeyond(chatId, { from, to: from }, 'to'));
    await showAt(chatId, from);
  }

  return {
    loadOlder: chatId => extend(chatId, 'from'),
    loadNewer: chatId => extend(chatId, 'to'),
    loadMessage,
    showAround,
    showAfter,
    showNewest,

    open(chatId) {
      const showOrClose = (): void =>
        void showNewest(chatId).catch(log.failureOf('opening a chat'));

      openIds.push(chatId);
      showOrClose();
      return () => {
        openIds.splice(openIds.indexOf(chatId), 1);
        showOrClose();
      };
    },
  };
}

/** Picks the pages over which a span would widen. */
function beyond(span: Span, end: keyof Span): (pages: Page[]) => Page[] {
  return pages => {
    const wider = widened(pages, span, end);

    return pages.filter(page => overlap(page, wider));
  };
}

function onlyRead(pages: Page[]): Page[] {
  return pages.filter(page => page.messages);
}

function toTime(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}
