import type { NewConversation } from '@tapri/contract';

import type { Device } from '@shared/device/types';
import type { Session } from '@shared/session/session';
import { createScope } from '@shared/utils/scope';

import { chatService } from '../services/chatService';
import { memberOf } from '../store/chat';
import { createChatStore, throttled, updateChat, type ChatStore } from '../store/chatStore';
import { keepCacheCurrent, restoreCache } from './cache';
import { createCatchUp, type CatchUp } from './catchUp';
import type { EngineContext } from './context';
import { forgetLostFiles } from './downloads';
import { createHistory, type History } from './history';
import { followLiveEvents } from './liveEvents';
import { createOutbox, type Outbox } from './outbox';
import { followPresence } from './presence';
import { reportReceipts } from './receipts';
import { followTyping } from './typing';

const RENDER_INTERVAL_MS = 50;

/** Keeps the phone's chats equal to the server's. Screens read its store and call its methods. */
export interface ChatEngine {
  store: ChatStore;
  /** What screens subscribe to, so that a burst of messages shares a few renders. */
  screenStore: ChatStore;
  outbox: Pick<Outbox, 'add' | 'retry' | 'discard'>;
  catchUp: CatchUp['now'];
  history: History;
  /** Resolves with the chat's id. A direct chat that the phone holds needs no network. */
  findOrStart(fields: NewConversation): Promise<string>;
  saveDraft(chatId: string, draft: string): void;
  announceTyping(chatId: string): void;
  start(): Promise<void>;
  stop(): void;
}

export function createChatEngine(session: Session, { lifecycle, files }: Device): ChatEngine {
  const context: EngineContext = {
    ...session,
    lifecycle,
    files,
    store: createChatStore(),
    scope: createScope(),
  };
  const { store, scope, socket } = context;
  const catchUp = createCatchUp(context);
  const outbox = createOutbox(context, catchUp);

  /** The one path for launch, reconnect and return to the foreground. */
  function resume(): void {
    void catchUp.now();
    outbox.flush();
  }

  async function findOrStart(fields: NewConversation): Promise<string> {
    const directChats = Object.values(store.getState().chats).filter(
      chat => chat.kind === 'direct',
    );
    const held =
      fields.kind === 'direct' && directChats.find(chat => memberOf(chat, fields.member_ids[0]));
    if (held) return held.id;

    const { id } = await chatService.start(session.api, fields);
    const isHeld = await catchUp.unless(() => id in store.getState().chats);
    if (!isHeld) throw store.getState().catchUpError;

    return id;
  }

  return {
    store,
    screenStore: throttled(store, RENDER_INTERVAL_MS),
    outbox,
    catchUp: catchUp.now,
    history: createHistory(context),
    findOrStart,
    saveDraft: (chatId, draft) => updateChat(store, chatId, chat => ({ ...chat, draft })),
    announceTyping: conversation_id => socket.notify('typing', { conversation_id }),

    async start() {
      await restoreCache(context);

      keepCacheCurrent(context);
      followLiveEvents(context, catchUp);
      forgetLostFiles(context);
      followPresence(context);
      followTyping(context);
      reportReceipts(context);

      scope.onClose(socket.onConnect(resume));
      scope.onClose(lifecycle.subscribe(({ isInFront }) => isInFront && resume()));
      resume();
    },

    stop: () => scope.close(),
  };
}
