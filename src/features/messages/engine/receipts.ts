import { REPORT_EVERY_MS, type Message, type MessageMark } from '@tapri/contract';

import type { Kind } from '@shared/outbox/entry';
import { paced } from '@shared/utils/paced';

import { memberOf, type Chat } from '../store/chat';
import { putChats } from '../store/chatStore';
import { DELIVERED, READ } from '../store/kinds';
import { hasRead, newestToMark, reaches } from '../store/marks';
import type { EngineContext } from './context';

// Time for an open chat to report a message as read, which says that it was delivered too.
const DELIVERY_DELAY_MS = 300;

export interface Receipts {
  start(): void;
  /** Says that the member has read a chat up to a message. */
  markRead(message: Message): void;
}

/** Tells the server how far this phone has received each chat, and how far the member has read. */
export function createReceipts(context: EngineContext): Receipts {
  const { store, scope, memberId } = context;
  /** The message last reported as delivered, by chat. */
  const delivered = new Map<string, string>();
  const report = { delivered: pacedReports(context, DELIVERED), read: pacedReports(context, READ) };

  function reportDelivery(chat: Chat): void {
    const newest = newestToMark(chat, memberId);
    if (!newest || delivered.get(chat.id) === newest.id || hasRead(chat, newest, memberId)) return;
    if (reaches(memberOf(chat, memberId)?.last_delivered_at, newest)) return;

    delivered.set(chat.id, newest.id);
    report.delivered(newest);
  }

  /** The app may have been killed between seeing a chat and reporting it. */
  function reportSeen(chat: Chat): void {
    const last = chat.last_message;
    if (!last || reaches(memberOf(chat, memberId)?.last_read_at, last)) return;

    if (reaches(chat.seenAt, last)) report.read(last);
  }

  return {
    start() {
      const reportAll = (): void => Object.values(store.getState().chats).forEach(reportDelivery);
      const reportSoon = paced(context, DELIVERY_DELAY_MS, reportAll, { edges: ['trailing'] });

      scope.onClose(store.subscribe(({ chats }, before) => chats !== before.chats && reportSoon()));
      Object.values(store.getState().chats).forEach(reportSeen);
      reportSoon();
    },

    markRead(message) {
      const chat = store.getState().chats[message.conversation_id];
      if (!chat || hasRead(chat, message, memberId)) return;

      report.read(message);
      putChats(store, [{ ...chat, seenAt: message.sent_at }]);
    },
  };
}

/** The first report goes at once. Those that follow it closely go together, one for each chat. */
function pacedReports(context: EngineContext, kind: Kind<MessageMark>): (upTo: Message) => void {
  const due = new Map<string, string>();

  const sendSoon = paced(context, REPORT_EVERY_MS, () => {
    for (const [conversation_id, message_id] of due)
      context.outbox.add(kind, { conversation_id, message_id });
    due.clear();
  });

  return ({ conversation_id, id }) => {
    due.set(conversation_id, id);
    sendSoon();
  };
}
