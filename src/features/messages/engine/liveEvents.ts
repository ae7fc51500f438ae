import type { ConversationRevision, Message } from '@tapri/contract';
import { difference, groupBy, noop, sortBy } from 'es-toolkit';

import type { Chore } from '@shared/utils/chore';
import { paced } from '@shared/utils/paced';
import { createTurns } from '@shared/utils/turns';

import type { Chat } from '../store/chat';
import { currentChatsOf, putChats } from '../store/chatStore';
import { afterEvent, eventOf, type LiveEvent } from '../store/liveEvents';
import type { EngineContext } from './context';
import type { MessageCopies } from './copies';

const BATCH_MS = 50;

export interface LiveEvents {
  start(): void;
  /** Takes the message from an acknowledgement, and resolves once its chat shows it. */
  take(message: Message): Promise<void>;
}

/** Applies the socket's events in batches, so that a burst shares a few renders. */
export function createLiveEvents(
  context: EngineContext,
  copies: MessageCopies,
  catchUp: Chore,
): LiveEvents {
  const { store, socket, scope, memberId } = context;
  const inTurn = createTurns();
  let heard: LiveEvent[] = [];
  let shown: Promise<unknown> = Promise.resolve();

  /** Applies each event that is the very next of its chat. Those after a gap stay in `heard`. */
  function applyHeard(): void {
    const chats = currentChatsOf(store.getState());
    const applied: LiveEvent[] = [];

    for (const event of sortBy(heard, ['revision', ({ receipt }) => Boolean(receipt)])) {
      const chat = chats.get(event.conversation_id);
      const next = chat && afterEvent(chat, event, memberId);
      if (!next) continue;

      chats.set(next.id, next);
      applied.push(event);
    }
    heard = difference(heard, applied).filter(
      event => event.receipt ?? isAhead(event, chats.get(event.conversation_id)),
    );

    const byChat = Object.entries(groupBy(applied, event => event.conversation_id));
    putChats(
      store,
      byChat.flatMap(([id]) => chats.get(id) ?? []),
    );
    for (const [id, events] of byChat) {
      const changes = events.flatMap(event => event.change ?? []);
      if (changes.length > 0) shown = copies.follow(id, changes);
    }
  }

  /** Events that come during a catch-up mostly join on to its answer, and need no other. */
  async function fillGaps(): Promise<void> {
    applyHeard();
    if (heard.length === 0) return;

    heard = [];
    // It is a chore, which logs a failure and tries again by itself.
    await catchUp.run().catch(noop);
  }

  const applySoon = paced(context, BATCH_MS, () => {
    applyHeard();
    if (heard.length > 0) void inTurn(fillGaps);
  });

  function hear(event: LiveEvent): void {
    heard.push(event);
    applySoon();
  }

  return {
    start() {
      const subscriptions = [
        socket.on('message.new', message => hear(eventOf(message))),
        socket.on('message.updated', message => hear(eventOf(message))),
        socket.on('message.responded', event =>
          hear({ ...event, change: { kind: 'responded', event } }),
        ),
        socket.on('receipt', receipt => hear({ ...receipt, receipt })),
        socket.on('conversation.changed', hear),
      ];
      for (const unsubscribe of subscriptions) scope.onClose(unsubscribe);
    },

    async take(message) {
      heard.push(eventOf(message));
      applyHeard();

      if (isAhead(message, store.getState().chats[message.conversation_id])) await catchUp.run();
      await shown;
    },
  };
}

function isAhead({ revision }: ConversationRevision, chat: Chat | undefined): boolean {
  return !chat || revision > chat.revision;
}
