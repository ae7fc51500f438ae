import type { QueryKey } from '@tanstack/react-query';
import {
  matcherFor,
  searchTextOf,
  type Attachment,
  type List,
  type Message,
  type Shelf,
} from '@tapri/contract';

import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { codeOf } from '@shared/services/apiError';
import { useSession } from '@shared/session/useSession';

import { eachAlone } from '../engine/historySync';
import { searchService } from '../services/searchService';
import { useMessageEngine } from './useMessageEngine';

export const FOUND_KEY = ['found-messages'];

/** In one chat, or in all. */
export function useMessageSearch(typed: string, chatId?: string): PagedList<Message> {
  const { api } = useSession();
  const { findHeld } = useMessageEngine();

  function searchThePhone(): Promise<Message[]> {
    const matches = matcherFor(typed);

    return findHeld(message => matches(searchTextOf(message)), chatId);
  }

  return useFound(
    ['words', typed, chatId],
    cursor => searchService.messages(api, { q: typed, conversation_id: chatId }, cursor),
    searchThePhone,
  );
}

export function useSharedFiles(chatId: string, shelf: Shelf): PagedList<Message> {
  const { api } = useSession();
  const { hold, findHeld } = useMessageEngine();

  // They are held, so that a later deletion finds and erases what is downloaded from here.
  async function fetchPage(cursor?: string): Promise<List<Message>> {
    const page = searchService.files(api, chatId, { shelf, cursor });

    await hold(chatId, async () => eachAlone((await page).items));
    return page;
  }

  return useFound([shelf, chatId], fetchPage, () =>
    findHeld(({ attachment }) => attachment !== null && shelfOf(attachment) === shelf, chatId),
  );
}

function shelfOf({ kind, waveform }: Attachment): Shelf | null {
  if (waveform) return null;

  return kind === 'image' || kind === 'video' ? 'pictures' : 'documents';
}

/** Asks the server or, offline, looks through what the phone holds. */
function useFound(
  key: QueryKey,
  fetchPage: (cursor?: string) => Promise<List<Message>>,
  searchThePhone: () => Promise<Message[]>,
): PagedList<Message> {
  async function findPage(cursor?: string): Promise<List<Message>> {
    try {
      return await fetchPage(cursor);
    } catch (error) {
      if (cursor || codeOf(error) !== 'offline') throw error;

      return { items: await searchThePhone(), next_cursor: null };
    }
  }

  // Nothing keeps a result current once it is off screen.
  return usePagedList([...FOUND_KEY, ...key], findPage, { gcTime: 0 });
}
