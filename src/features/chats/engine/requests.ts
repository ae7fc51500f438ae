import { pick } from 'es-toolkit';

import type { Socket } from '@shared/services/socket';

import type { Outgoing } from '../store/outgoing';

/** Hands one outbox entry to the server, and rejects as `socket.request` does. */
export function request(socket: Socket, outgoing: Outgoing): Promise<unknown> {
  const { id: client_id, chatId: conversation_id } = outgoing;

  switch (outgoing.kind) {
    case 'send': {
      const message_id = outgoing.original?.message_id;

      return message_id
        ? socket.request('message.forward', { conversation_id, client_id, message_id })
        : socket.request('message.send', { conversation_id, client_id, ...outgoing.content });
    }
    case 'edit':
      return socket.request('message.edit', pick(outgoing, ['message_id', 'body']));
    case 'delete':
      return socket.request('message.delete', pick(outgoing, ['message_id', 'scope']));
    case 'respond':
      return socket.request('message.respond', pick(outgoing, ['message_id', 'emoji', 'paid']));
    case 'arrange':
      return socket.request('conversation.arrange', {
        conversation_id,
        ...pick(outgoing, ['preference', 'value']),
      });
  }
}
