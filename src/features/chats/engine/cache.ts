import { noop, sortBy, throttle } from 'es-toolkit';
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
const SAVE_INTERVAL_MS = 500;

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
export function keepCacheCurrent({ store, storage, lifecycle, scope }: EngineContext): void {
  let saved = store.getState();

  function saveChanges(): void {
    const state = store.getState();

    for (const chat of changedChats(state, saved))
      storage
        .write(CHAT_PREFIX + chat.id, withOnlyNewest(chat, SAVED_MESSAGES_PER_CHAT))
        .catch(noop);
    for (const id of removedChatIds(state, saved)) storage.remove(CHAT_PREFIX + id).catch(noop);
    if (state.clockOffset !== saved.clockOffset)
      storage.write(CLOCK_KEY, state.clockOffset).catch(noop);

    saved = state;
  }

  // A burst shares a few writes. Nothing waits in the background, where Android stops timers.
  const saveSoon = throttle(saveChanges, SAVE_INTERVAL_MS);

  scope.onClose(
    store.subscribe(() => (lifecycle.getState().isInFront ? saveSoon() : saveChanges())),
  );
  scope.onClose(lifecycle.subscribe(saveSoon.flush));
  scope.onClose(saveSoon.flush);
}
