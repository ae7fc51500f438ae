import { noop, sortBy } from 'es-toolkit';
import * as z from 'zod';

import { chatSchema, withOnlyNewest } from '../store/chat';
import { changedChats, removedChatIds } from '../store/chatStore';
import { outgoingSchema } from '../store/outgoing';
import type { EngineContext } from './context';

export const OUTBOX_PREFIX = 'outbox:';
const CHAT_PREFIX = 'chat:';
const CLOCK_KEY = 'clockOffset';

// Android cannot read back a value over about 2 MB. This many of the longest messages fit, with
// those that they quote.
const SAVED_MESSAGES_PER_CHAT = 60;

export async function restoreCache({ store, storage }: EngineContext): Promise<void> {
  const [chats, outbox, clockOffset] = await Promise.all([
    storage.readAll(CHAT_PREFIX, chatSchema),
    storage.readAll(OUTBOX_PREFIX, outgoingSchema),
    storage.read(CLOCK_KEY, z.number()),
  ]);

  store.setState({
    chats: Object.fromEntries(chats.map(chat => [chat.id, chat])),
    outbox: sortBy(outbox, ['position']),
    clockOffset,
  });
}

/** A chat is saved whole with its revision, so a write that fails only leaves it behind. */
export function keepCacheCurrent({ store, storage, scope }: EngineContext): void {
  const unsavedIds = new Set<string>();
  let isSaving = false;

  function save(id: string): Promise<void> {
    const chat = store.getState().chats[id];

    return chat
      ? storage.write(CHAT_PREFIX + id, withOnlyNewest(chat, SAVED_MESSAGES_PER_CHAT))
      : storage.remove(CHAT_PREFIX + id);
  }

  // One write at a time, so a burst of changes shares a few and the outbox never queues behind many.
  async function saveAll(): Promise<void> {
    isSaving = true;
    for (const id of unsavedIds) {
      unsavedIds.delete(id);
      await save(id).catch(noop);
    }
    isSaving = false;
  }

  const stopSaving = store.subscribe((state, before) => {
    for (const { id } of changedChats(state, before)) unsavedIds.add(id);
    for (const id of removedChatIds(state, before)) unsavedIds.add(id);
    if (!isSaving) void saveAll();

    if (state.clockOffset !== before.clockOffset)
      storage.write(CLOCK_KEY, state.clockOffset).catch(noop);
  });

  scope.onClose(stopSaving);
}
