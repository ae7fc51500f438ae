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

  function send(event: 'delivered' | 'read', conversation_id: string, message_id: string): void {
    const key = `${event}:${conversation_id}`;
    if (reported.get(key) === message_id || !socket.isConnected()) return;

    reported.set(key, message_id);
    socket.request(event, { conversation_id, message_id }).catch((error: unknown) => {
      if (!isTemporary(error)) return;

      reported.delete(key);
      scope.schedule('receipts', RETRY_DELAY_MS, reportAll);
    });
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

    if (chat.seen && !reaches(marks.last_read_at, chat.seen)) send('read', chat.id, chat.seen.id);
    if (!isSeen && !reaches(marks.last_delivered_at, newest)) send('delivered', chat.id, newest.id);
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
