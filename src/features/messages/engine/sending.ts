import type { SentMessage } from '@tapri/contract';
import { omit } from 'es-toolkit';

import { codeOf } from '@shared/services/apiError';
import type { Chore } from '@shared/utils/chore';

import {
  ARRANGE,
  DELETE,
  DELIVERED,
  EDIT,
  READ,
  RESPOND,
  SEND,
  STAR,
  WITHDRAW,
  type OutgoingMessage,
} from '../store/kinds';
import type { EngineContext } from './context';
import type { LiveEvents } from './liveEvents';
import { sendStar } from './stars';

/** Tells the outbox how each of a chat's kinds reaches the server. */
export function handleSending(context: EngineContext, live: LiveEvents, catchUp: Chore): void {
  const { outbox, socket, drafts } = context;

  function send({ id: client_id, payload, uploadIds }: OutgoingMessage): Promise<SentMessage> {
    const { chatId: conversation_id, content, original } = payload;
    const address = { conversation_id, client_id };

    return original
      ? socket.request('message.forward', {
          ...address,
          message_id: original.message_id,
          body: content.body,
        })
      : socket.request('message.send', { ...address, attachment_id: uploadIds[0], ...content });
  }

  outbox.handle(SEND, async entry => {
    const { chatId, content, isEdited } = entry.payload;
    const { message } = await send(entry);
    if (!message) return;

    if (isEdited && content.body && content.body !== message.body)
      outbox.add(EDIT, { chatId, message_id: message.id, body: content.body });
    await live.take(message);
  });

  outbox.handle(EDIT, async ({ payload: { chatId, ...edit } }) => {
    try {
      await socket.request('message.edit', edit).then(live.take);
    } catch (error) {
      // The words of an edit that came too late can still be sent as a message.
      if (codeOf(error) === 'edit_window_closed') drafts.append(chatId, edit.body);
      throw error;
    }
  });
  outbox.handle(RESPOND, ({ payload }) =>
    socket.request('message.respond', omit(payload, ['chatId'])).then(live.take),
  );

  outbox.handle(DELETE, ({ payload }) =>
    socket.request('message.delete', omit(payload, ['chatId'])).then(catchUp.run),
  );
  outbox.handle(WITHDRAW, ({ payload }) =>
    socket.request('message.withdraw', omit(payload, ['chatId'])).then(catchUp.run),
  );
  outbox.handle(ARRANGE, ({ payload: { chatId, ...change } }) =>
    socket
      .request('conversation.arrange', { conversation_id: chatId, ...change })
      .then(catchUp.run),
  );

  outbox.handle(STAR, ({ payload }) => sendStar(context, payload));
  outbox.handle(DELIVERED, ({ payload }) => socket.request('delivered', payload));
  outbox.handle(READ, ({ payload }) => socket.request('read', payload));
}
