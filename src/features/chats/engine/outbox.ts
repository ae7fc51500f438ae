import { v4 as randomUuid } from 'uuid';

import { ApiError, codeOf, isTemporary } from '@shared/services/apiError';

import { removedChatIds, serverNow } from '../store/chatStore';
import { holdsResultOf, type Action, type Outgoing, type OutgoingMessage } from '../store/outgoing';
import type { CatchUp } from './catchUp';
import { RETRY_DELAY_MS, type EngineContext } from './context';
import { createOutboxEntries } from './outboxEntries';
import { request } from './requests';
import { createUploads } from './uploads';

/** Messages, and changes to them, on their way to the server. Each is safe to send twice. */
export interface Outbox {
  add(chatId: string, action: Action): void;
  retry(outgoing: OutgoingMessage): void;
  discard(outgoing: Outgoing): void;
  /** Sends what is waiting: one entry at a time within a chat, and chats side by side. */
  flush(): void;
}

export function createOutbox(context: EngineContext, catchUp: CatchUp): Outbox {
  const { store, socket, scope, memberId } = context;
  const entries = createOutboxEntries(context);
  const uploads = createUploads(context);
  const busyChatIds = new Set<string>();

  async function advance(outgoing: Outgoing): Promise<void> {
    if (outgoing.kind === 'send' && outgoing.file && !outgoing.content.attachment_id) {
      const attachment_id = await uploads.run(outgoing.id, outgoing.file);
      return entries.update({ ...outgoing, content: { ...outgoing.content, attachment_id } });
    }

    await request(socket, outgoing);

    // An entry stays on screen until its stored result is here to take its place.
    const hasArrived = await catchUp.unless(() =>
      holdsResultOf(outgoing, store.getState().chats[outgoing.chatId], memberId),
    );
    if (!hasArrived) throw new ApiError('offline');
    entries.remove(outgoing);
  }

  function settleRefusal(outgoing: Outgoing, error: unknown): void {
    const failure = codeOf(error);
    if (failure === 'offline' || isTemporary(error)) throw error;

    if (failure === 'already_sent') {
      entries.remove(outgoing);
    } else if (outgoing.kind === 'send') {
      entries.update({ ...outgoing, failure });
    } else {
      entries.remove(outgoing);
      store.setState({ refusedChange: error });
    }
  }

  function nextIn(chatId: string): Outgoing | undefined {
    return store
      .getState()
      .outbox.find(outgoing => outgoing.chatId === chatId && !outgoing.failure);
  }

  async function drain(chatId: string): Promise<void> {
    busyChatIds.add(chatId);

    try {
      for (let next = nextIn(chatId); next; next = nextIn(chatId)) {
        const outgoing = next;

        await entries.saved();
        if (outgoing === nextIn(chatId))
          await advance(outgoing).catch(error => settleRefusal(outgoing, error));
      }
    } catch {
      if (socket.isConnected()) scope.schedule('outbox', RETRY_DELAY_MS, flush);
    } finally {
      busyChatIds.delete(chatId);
    }
  }

  function flush(): void {
    for (const { chatId } of store.getState().outbox) {
      if (!busyChatIds.has(chatId)) void drain(chatId);
    }
  }

  function enqueue(id: string, chatId: string, action: Action): void {
    const state = store.getState();
    const position = (state.outbox.at(-1)?.position ?? 0) + 1;
    const writtenAt = new Date(serverNow(state)).toISOString();

    entries.put({ ...action, id, chatId, position, writtenAt, failure: null });
    flush();
  }

  function discard(outgoing: Outgoing): void {
    entries.remove(outgoing);
    uploads.cancel(outgoing.id);
  }

  // No screen could show what waits in a chat that has gone, so it goes too.
  scope.onClose(
    store.subscribe((state, before) => {
      const removedIds = removedChatIds(state, before);

      state.outbox.filter(({ chatId }) => removedIds.includes(chatId)).forEach(discard);
    }),
  );

  return {
    add: (chatId, action) => enqueue(randomUuid(), chatId, action),
    retry({ id, chatId, content, file, original }) {
      // An upload that waited too long has been purged, so a retry starts from the file.
      enqueue(id, chatId, {
        kind: 'send',
        content: { ...content, attachment_id: null },
        file,
        original,
      });
    },
    discard,
    flush,
  };
}
