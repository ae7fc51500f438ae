import { MESSAGE_PAGE_SIZE, type Message } from '@tapri/contract';

import type { MessageChange } from '../store/messageChanges';
import {
  concerns,
  END,
  endedAt,
  overlap,
  spanOf,
  START,
  timeOf,
  withChanges,
  withSpan,
  type Page,
  type Span,
} from '../store/pages';
import type { HeldHistories } from './heldHistories';

/** Every message of one span of a chat, as the server had them. */
export interface Fetched {
  span: Span;
  messages: Message[];
}

interface Restart {
  /** The server's newest page. Null when only the chat's row has come. */
  newest: Message[] | null;
  /** What the phone holds from before this time stays, and `changes` bring it up to date. */
  keptUntil: number;
  changes: MessageChange[];
}

/** Keeps the pages that the phone holds equal to the server's. */
export interface HistorySync {
  follow(chatId: string, changes: MessageChange[]): Promise<unknown>;
  restart(chatId: string, restart: Restart): Promise<unknown>;
  /** Holds what `fetch` brings, together with whatever happens to it while it is on its way. */
  fill(chatId: string, fetch: () => Promise<Fetched[]>): Promise<void>;
}

export function createHistorySync(held: HeldHistories): HistorySync {
  const underWay = new Set<{ chatId: string; missed: MessageChange[]; isVoid: boolean }>();

  function follow(chatId: string, changes: MessageChange[]): Promise<unknown> {
    for (const fetch of underWay) if (fetch.chatId === chatId) fetch.missed.push(...changes);

    return held.update(chatId, {
      needs: pages => pages.filter(page => changes.some(change => concerns(page, change))),
      change: ({ pages }) => ({ pages: withChanges(pages, changes) }),
    });
  }

  function restart(chatId: string, { newest, keptUntil, changes }: Restart): Promise<unknown> {
    // What was fetched before a restart may have missed a change that is never listed.
    for (const fetch of underWay) if (fetch.chatId === chatId) fetch.isVoid = true;
    if (!newest) return held.update(chatId, { change: () => ({ pages: [] }) });

    const endOfFullPage = newest[MESSAGE_PAGE_SIZE - 1];
    const span = { from: endOfFullPage ? timeOf(endOfFullPage) : START, to: END };
    const isNeeded = (page: Page): boolean =>
      page.to > Math.min(keptUntil, span.from) || changes.some(change => concerns(page, change));

    return held.update(chatId, {
      needs: pages => pages.filter(isNeeded),
      change({ pages: before, shown, restarts }) {
        const pages = withChanges(withSpan(endedAt(before, keptUntil), span, newest), changes);
        const from = pages.find(page => overlap(page, span))?.from ?? span.from;

        return { pages, shown: shown && { from, to: END }, restarts: restarts + 1 };
      },
    });
  }

  async function fill(chatId: string, fetch: () => Promise<Fetched[]>): Promise<void> {
    const meanwhile = { chatId, missed: [], isVoid: false };

    underWay.add(meanwhile);
    const fetched = await fetch().finally(() => underWay.delete(meanwhile));
    if (meanwhile.isVoid) return;

    await held.update(chatId, {
      change({ pages }) {
        const filled = fetched.reduce(
          (all, { span, messages }) => withSpan(all, span, messages),
          pages,
        );

        return { pages: withChanges(filled, meanwhile.missed) };
      },
    });
  }

  return { follow, restart, fill };
}

/** For messages that come without their neighbours, such as a quoted one. */
export function eachAlone(messages: Message[]): Fetched[] {
  return messages.map(message => ({ span: spanOf(message), messages: [message] }));
}
