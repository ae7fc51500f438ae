import { unsentMessagesIn } from '../store/outgoing';
import { START } from '../store/pages';
import type { EngineContext } from './context';
import type { HistorySync } from './historySync';
import { changeStarred, forgetStarredIn } from './stars';

/** Carries the server's changes to every copy of a chat's messages that the phone has. */
export interface MessageCopies extends Omit<HistorySync, 'fill'> {
  /** For a chat that the member is no longer in. */
  forget(chatId: string): Promise<unknown>;
}

export function createCopies(context: EngineContext, sync: HistorySync): MessageCopies {
  const { outbox, drafts } = context;

  const restart: HistorySync['restart'] = (chatId, fresh) => {
    if (fresh.keptUntil === START) forgetStarredIn(context, chatId);
    else changeStarred(context, fresh.changes);

    return sync.restart(chatId, fresh);
  };

  return {
    restart,

    async follow(chatId, changes) {
      if (changes.length === 0) return;

      changeStarred(context, changes);
      await sync.follow(chatId, changes);
    },

    forget(chatId) {
      // No screen could show what waits in a chat that has gone.
      for (const { id } of unsentMessagesIn(outbox.store.getState().entries, chatId))
        outbox.discard(id);
      drafts.remove(chatId);

      return restart(chatId, { newest: [], keptUntil: START, changes: [] });
    },
  };
}
