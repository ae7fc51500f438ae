import type { Presence } from '@tapri/contract';
import { keyBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import type { Chat } from './chat';
import type { HeldHistory } from './pages';

export interface ChatState {
  chats: Record<string, Chat>;
  /** Only of the chats that are open, or that have changes to save. */
  histories: Record<string, HeldHistory>;
  /** The server's, at the last catch-up. Null until the first. */
  epoch: string | null;
  /** Where the last whole catch-up left the marks. Null until the first. */
  marksCursor: string | null;
  catchUpError: unknown;
  presence: Record<string, Presence & { isOnline: boolean }>;
  /** The ids of the members who are typing, by chat. */
  typing: Record<string, string[]>;
}

export type ChatStore = StoreApi<ChatState>;

export function createChatStore(): ChatStore {
  return createStore<ChatState>(() => ({
    chats: {},
    histories: {},
    epoch: null,
    marksCursor: null,
    catchUpError: null,
    presence: {},
    typing: {},
  }));
}

export function putChats(store: ChatStore, changed: Chat[]): void {
  if (changed.length === 0) return;

  store.setState(({ chats }) => ({ chats: { ...chats, ...keyBy(changed, chat => chat.id) } }));
}

/** The chats that the server's changes apply to. The others wait to be replaced. */
export function currentChatsOf({ chats, epoch }: ChatState): Map<string, Chat> {
  return new Map(Object.entries(chats).filter(([, chat]) => epoch && chat.epoch === epoch));
}
