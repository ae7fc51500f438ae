import { isErrorCode, type NewMessage } from '@tapri/contract';
import { sortBy } from 'es-toolkit';
import { v4 as randomUuid } from 'uuid';

import { ApiError, codeOf, isTemporary } from '@shared/services/apiError';

import { serverNow } from '../store/chatStore';
import type { Outgoing } from '../store/outgoing';
import { OUTBOX_PREFIX } from './cache';
import type { CatchUpNow } from './catchUp';
import { RETRY_DELAY_MS, type EngineContext } from './context';

export interface Outbox {
  add(message: Omit<NewMessage, 'client_id'>): void;
  retry(outgoing: Outgoing): void;
  discard(outgoing: Outgoing): void;
  /** Sends what is waiting: one message at a time within a chat, and chats side by side. */
  flush(): void;
}

export function createOutbox(
  { store, socket, storage, scope }: EngineContext,
  catchUp: CatchUpNow,
): Outbox {
  const sendingChatIds = new Set<string>();
  let lastSave = Promise.resolve();

  function othersThan({ message }: Outgoing): Outgoing[] {
    return store.getState().outbox.filter(other => other.message.client_id !== message.client_id);
  }

  function show(outgoing: Outgoing): void {
    store.setState({ outbox: sortBy([...othersThan(outgoing), outgoing], ['position']) });
  }

  function keep(outgoing: Outgoing): void {
    show(outgoing);
    lastSave = storage
      .write(OUTBOX_PREFIX + outgoing.message.client_id, outgoing)
      .catch(() => show({ ...outgoing, failure: 'internal_error' }));
  }

  function discard(outgoing: Outgoing): void {
    store.setState({ outbox: othersThan(outgoing) });
    void storage.remove(OUTBOX_PREFIX + outgoing.message.client_id);
  }

  async function send(outgoing: Outgoing): Promise<void> {
    try {
      const { id } = await socket.request('message.send', outgoing.message);

      // It stays on screen as pending until its stored twin is here to take its place.
      const hasArrived = store.getState().chats[outgoing.message.conversation_id]?.messages[id];
      if (!hasArrived && !(await catchUp())) throw new ApiError('offline');
      discard(outgoing);
    } catch (error) {
      const failure = codeOf(error);
      if (isTemporary(error) || !isErrorCode(failure)) throw error;

      keep({ ...outgoing, failure });
    }
  }

  function nextIn(chatId: string): Outgoing | undefined {
    return store
      .getState()
      .outbox.find(({ message, failure }) => message.conversation_id === chatId && !failure);
  }

  async function drain(chatId: string): Promise<void> {
    sendingChatIds.add(chatId);

    try {
      for (let next = nextIn(chatId); next; next = nextIn(chatId)) {
        // Saves finish in order, so after the latest one this message is on disk.
        await lastSave;
        if (next === nextIn(chatId)) await send(next);
      }
    } catch {
      if (socket.isConnected()) scope.schedule('outbox', RETRY_DELAY_MS, flush);
    } finally {
      sendingChatIds.delete(chatId);
    }
  }

  function flush(): void {
    for (const { message } of store.getState().outbox) {
      if (!sendingChatIds.has(message.conversation_id)) void drain(message.conversation_id);
    }
  }

  function enqueue(message: NewMessage): void {
    const state = store.getState();

    keep({
      message,
      position: (state.outbox.at(-1)?.position ?? 0) + 1,
      writtenAt: new Date(serverNow(state)).toISOString(),
      failure: null,
    });
    flush();
  }

  return {
    add: message => enqueue({ ...message, client_id: randomUuid() }),
    retry: outgoing => enqueue(outgoing.message),
    discard,
    flush,
  };
}
