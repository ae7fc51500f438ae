import type { ConversationRevision, Receipt, ResponseEvent } from '@tapri/contract';

import {
  applyNewMessage,
  applyReceipt,
  applyResponse,
  applyUpdatedMessage,
  needsServerCount,
} from '../store/changes';
import type { Chat } from '../store/chat';
import { updateChat } from '../store/chatStore';
import type { CatchUp } from './catchUp';
import type { EngineContext } from './context';

export function followLiveEvents(
  { store, socket, scope, memberId }: EngineContext,
  catchUp: CatchUp,
): void {
  function catchUpIfBehind({ conversation_id, revision }: ConversationRevision): void {
    void catchUp.unless(
      () => (store.getState().chats[conversation_id]?.revision ?? -1) >= revision,
    );
  }

  /** Applies an event only if it is the very next one. After a gap, catch-up fetches the lot. */
  function applyInOrder(event: ConversationRevision, apply: (chat: Chat) => Chat): void {
    const { conversation_id, revision } = event;
    const isNext = store.getState().chats[conversation_id]?.revision === revision - 1;

    if (isNext) updateChat(store, conversation_id, chat => ({ ...apply(chat), revision }));
    else catchUpIfBehind(event);
  }

  /** A page on its way may hold the message without this response, so one not held is fetched. */
  function followResponse(event: ResponseEvent): void {
    const message = store.getState().chats[event.conversation_id]?.messages[event.message_id];

    if (message) applyInOrder(event, chat => applyResponse(chat, message, event));
    else catchUpIfBehind(event);
  }

  function followReceipt(receipt: Receipt): void {
    const held = store.getState().chats[receipt.conversation_id];

    if (held && needsServerCount(held, receipt, memberId)) catchUpIfBehind(receipt);
    else applyInOrder(receipt, chat => applyReceipt(chat, receipt, memberId));
  }

  const subscriptions = [
    socket.on('message.new', message =>
      applyInOrder(message, chat => applyNewMessage(chat, message, memberId)),
    ),
    socket.on('message.updated', message =>
      applyInOrder(message, chat => applyUpdatedMessage(chat, message, memberId)),
    ),
    socket.on('message.responded', followResponse),
    socket.on('receipt', followReceipt),
    socket.on('conversation.changed', catchUpIfBehind),
  ];
  for (const unsubscribe of subscriptions) scope.onClose(unsubscribe);
}
