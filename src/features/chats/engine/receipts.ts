import { pick } from 'es-toolkit';

import { isTemporary } from '@shared/services/apiError';

import { memberOf, type Chat } from '../store/chat';
import { changedChats, updateChat } from '../store/chatStore';
import { newestIncoming, reaches } from '../store/marks';
import { RETRY_DELAY_MS, type EngineContext } from './context';

/** Tells the server how far this phone has received each chat, and how far its member has read. */
export function reportReceipts({ store, socket, lifecycle, scope, memberId }: EngineContext): void {
  /** The message last reported, by event and chat. */
  const reported = new Map<string, string>();
  /** A mark covers all before it, so messages that come during one report share the next. */
  const unanswered = new Set<string>();

  async function send(
    event: 'delivered' | 'read',
    chatId: string,
    message_id: string,
  ): Promise<void> {
    const key = `${event}:${chatId}`;
    if (reported.get(key) === message_id || unanswered.has(key) || !socket.isConnected()) return;

    unanswered.add(key);
    try {
      await socket.request(event, { conversation_id: chatId, message_id });
    } catch (error) {
      if (isTemporary(error)) return scope.schedule('receipts', RETRY_DELAY_MS, reportAll);
    } finally {
      unanswered.delete(key);
    }
    reported.set(key, message_id);

    const chat = store.getState().chats[chatId];
    if (chat) report(chat);
  }

  function report(chat: Chat): void {
    const marks = memberOf(chat, memberId);
    const newest = newestIncoming(chat, memberId);
    if (!marks || !newest) return;

    const isSeen = reaches(chat.seen?.sent_at, newest);
    const isOnScreen = chat.id === store.getState().openChatId && lifecycle.getState().isInFront;

    if (isOnScreen && !isSeen) {
      // This change brings the chat back here, now seen.
      return updateChat(store, chat.id, held => ({
        ...held,
        seen: pick(newest, ['id', 'sent_at']),
      }));
    }

    if (chat.seen && !reaches(marks.last_read_at, chat.seen))
      void send('read', chat.id, chat.seen.id);
    if (!isSeen && !reaches(marks.last_delivered_at, newest))
      void send('delivered', chat.id, newest.id);
  }

  function reportAll(): void {
    Object.values(store.getState().chats).forEach(report);
  }

  scope.onClose(socket.onConnect(reportAll));
  scope.onClose(lifecycle.subscribe(reportAll));
  scope.onClose(
    store.subscribe((state, before) => {
      if (state.openChatId === before.openChatId) changedChats(state, before).forEach(report);
      else reportAll();
    }),
  );
  reportAll();
}
