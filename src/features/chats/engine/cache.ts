import { difference, sortBy } from 'es-toolkit';
import * as z from 'zod';

import { chatSchema, withOnlyNewest } from '../store/chat';
import { changedChats } from '../store/chatStore';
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
  const stopSaving = store.subscribe((state, before) => {
    if (state.chats === before.chats) return;
    const removedIds = difference(Object.keys(before.chats), Object.keys(state.chats));

    void Promise.allSettled([
      ...changedChats(state, before).map(chat =>
        storage.write(CHAT_PREFIX + chat.id, withOnlyNewest(chat, SAVED_MESSAGES_PER_CHAT)),
      ),
      ...removedIds.map(id => storage.remove(CHAT_PREFIX + id)),
      ...(state.clockOffset === before.clockOffset
        ? []
        : [storage.write(CLOCK_KEY, state.clockOffset)]),
    ]);
  });

  scope.onClose(stopSaving);
}
