import type { Message, NewConversation } from '@tapri/contract';
import { orderBy } from 'es-toolkit';

import type { Engine, Session } from '@shared/session/session';
import type { Chore } from '@shared/utils/chore';

import { chatService } from '../services/chatService';
import { memberOf } from '../store/chat';
import { createChatStore, type ChatStore } from '../store/chatStore';
import { createCatchUp } from './catchUp';
import type { EngineContext } from './context';
import { createCopies } from './copies';
import { createHeldHistories } from './heldHistories';
import { createHistory, type ChatHistory } from './history';
import { createHistorySync, type HistorySync } from './historySync';
import { createLiveEvents } from './liveEvents';
import { followPresence } from './presence';
import { createReceipts } from './receipts';
import { createSavedChats } from './savedChats';
import { handleSending } from './sending';
import { followStars } from './stars';
import { followTyping } from './typing';

/** Keeps the phone's chats equal to the server's. Screens read its store and call its methods. */
export interface MessageEngine extends Engine {
  store: ChatStore;
  history: ChatHistory;
  catchUp: Chore;
  /** Holds messages that were fetched apart from their neighbours. */
  hold: HistorySync['fill'];
  /** Searches what the phone holds, of one chat or of all, newest first. */
  findHeld(isWanted: (message: Message) => boolean, chatId?: string): Promise<Message[]>;
  /** Resolves with the chat's id. A direct chat that the phone holds needs no network. */
  findOrStart(fields: NewConversation): Promise<string>;
  /** Reports each message that arrives or changes live, the member's own too, until sign-out. */
  onStored(listener: (message: Message) => void): void;
  markRead(message: Message): void;
  announceTyping(chatId: string): void;
}

export function createMessageEngine(session: Session): MessageEngine {
  const store = createChatStore();
  const context: EngineContext = { ...session, store };

  const held = createHeldHistories(context);
  const saved = createSavedChats(context, held);
  const sync = createHistorySync(held);
  const copies = createCopies(context, sync);
  const catchUp = createCatchUp(context, copies);
  const live = createLiveEvents(context, copies, catchUp);
  const receipts = createReceipts(context);
  const listeners: ((message: Message) => void)[] = [];

  function take(acknowledged: Message): Promise<void> {
    for (const listener of listeners) listener(acknowledged);
    return live.take(acknowledged);
  }
  handleSending(context, { ...live, take }, catchUp);

  return {
    store,
    catchUp,
    history: createHistory(context, held, sync),
    hold: sync.fill,
    markRead: receipts.markRead,
    announceTyping: conversation_id => session.socket.notify('typing', { conversation_id }),
    restore: saved.restore,
    close: saved.close,

    start() {
      saved.start();
      live.start();
      followPresence(context);
      followTyping(context);
      followStars(context);
      receipts.start();

      session.onResume(catchUp.nudge);
      catchUp.nudge();
    },

    onStored(listener) {
      listeners.push(listener);
      session.scope.onClose(session.socket.on('message.new', listener));
      session.scope.onClose(session.socket.on('message.updated', listener));
    },

    async findHeld(isWanted, chatId) {
      const found: Message[] = [];

      for (const id of chatId ? [chatId] : Object.keys(store.getState().chats))
        found.push(...(await held.find(id, isWanted)));
      return orderBy(found, ['sent_at'], ['desc']);
    },

    async findOrStart(fields) {
      const direct = Object.values(store.getState().chats).filter(chat => chat.kind === 'direct');
      const known =
        fields.kind === 'direct' && direct.find(chat => memberOf(chat, fields.member_ids[0]));
      if (known) return known.id;

      const { id } = await chatService.start(session.api, fields);
      await catchUp.run();
      return id;
    },
  };
}
