import type { Presence } from '@tapri/contract';
import { throttle } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import type { Chat } from './chat';
import type { Outgoing } from './outgoing';

export interface ChatState {
  chats: Record<string, Chat>;
  /** What the server does not have yet, in the order in which it was written. */
  outbox: Outgoing[];
  /** How far each running upload has got, from 0 to 1, by the id of its outbox entry. */
  uploads: Record<string, number>;
  /** Why the server last refused a change to a message, which has now been rolled back. */
  refusedChange: unknown;
  /** The chat whose screen is on top. */
  openChatId: string | null;
  /** How far the server's clock is ahead of the phone's. Null until the first catch-up. */
  clockOffset: number | null;
  catchUpError: unknown;
  presence: Record<string, Presence & { isOnline: boolean }>;
  /** The ids of the members who are typing, by chat. */
  typing: Record<string, string[]>;
}

export type ChatStore = StoreApi<ChatState>;

export function createChatStore(): ChatStore {
  return createStore<ChatState>(() => ({
    chats: {},
    outbox: [],
    uploads: {},
    refusedChange: null,
    openChatId: null,
    clockOffset: null,
    catchUpError: null,
    presence: {},
    typing: {},
  }));
}

/** The same store, but its listeners hear of a burst of changes only once in each interval. */
export function throttled(store: ChatStore, intervalMs: number): ChatStore {
  const echo = createStore(store.getState);
  store.subscribe(throttle(() => echo.setState(store.getState()), intervalMs));

  return { ...store, subscribe: echo.subscribe };
}

export function updateChat(store: ChatStore, id: string, update: (chat: Chat) => Chat): void {
  const { chats } = store.getState();
  const chat = chats[id];

  if (chat) store.setState({ chats: { ...chats, [id]: update(chat) } });
}

/** The chats that differ between two states. */
export function changedChats(state: ChatState, before: ChatState): Chat[] {
  if (state.chats === before.chats) return [];

  return Object.values(state.chats).filter(chat => chat !== before.chats[chat.id]);
}

export function removedChatIds(state: ChatState, before: ChatState): string[] {
  if (state.chats === before.chats) return [];

  return Object.keys(before.chats).filter(id => !state.chats[id]);
}

export function serverNow({ clockOffset }: ChatState): number {
  return Date.now() + (clockOffset ?? 0);
}
