import type { Message } from '@tapri/contract';

import { paced } from '@shared/utils/paced';

import { memberOf, type Chat } from '../store/chat';
import { putChats } from '../store/chatStore';
import { DELIVERED, READ } from '../store/kinds';
import { hasRead, newestToMark, reaches } from '../store/marks';
import type { EngineContext } from './context';

// Time for an open chat to report a message as read, which says that it was delivered too.
const DELIVERY_DELAY_MS = 300;

/** Says that the member has read a chat up to a message. */
export function markRead({ store, outbox, memberId }: EngineContext, message: Message): void {
  const { id: message_id, conversation_id, sent_at } = message;
  const chat = store.getState().chats[conversation_id];
  if (!chat || hasRead(chat, message, memberId)) return;

  outbox.add(READ, { conversation_id, message_id });
  putChats(store, [{ ...chat, seenAt: sent_at }]);
}

/** Tells the server how far this phone has received each chat. */
export function reportDeliveries(context: EngineContext): void {
  const { store, outbox, scope, memberId } = context;
  /** The message last reported, by chat. */
  const reported = new Map<string, string>();

  function report(chat: Chat): void {
    const newest = newestToMark(chat, memberId);
    if (!newest || reported.get(chat.id) === newest.id || hasRead(chat, newest, memberId)) return;
    if (reaches(memberOf(chat, memberId)?.last_delivered_at, newest)) return;

    reported.set(chat.id, newest.id);
    outbox.add(DELIVERED, { conversation_id: chat.id, message_id: newest.id });
  }

  const reportAll = (): void => Object.values(store.getState().chats).forEach(report);
  const reportSoon = paced(context, DELIVERY_DELAY_MS, reportAll, { edges: ['trailing'] });

  scope.onClose(store.subscribe(({ chats }, before) => chats !== before.chats && reportSoon()));
  reportSoon();
}
