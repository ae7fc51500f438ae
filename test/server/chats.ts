import { randomUUID } from 'node:crypto';

import { MESSAGE_PAGE_SIZE } from '@tapri/contract';

import { aConversation, aMessage, ME } from '../builders';

/** Just enough of the chat backend for the app to talk to. */
export function serveChats(routes, socket) {
  const chats = [];

  function addChat(other, fields = {}) {
    const conversation = aConversation([ME, other].flat(), fields);
    const messages = [];

    /** Stores a message from `sender`, and announces it. */
    function write(sender, body, extra = {}) {
      const sentAt = Math.max(Date.now(), Date.parse(conversation.active_at) + 1);
      const message = aMessage({
        conversation_id: conversation.id,
        sender_id: sender.id,
        client_id: randomUUID(),
        body,
        sent_at: new Date(sentAt).toISOString(),
        revision: ++conversation.revision,
        ...extra,
      });

      conversation.active_at = message.sent_at;
      if (sender !== ME) conversation.unread_count++;
      messages.unshift(message);
      socket.push('message.new', message);
      return message;
    }

    routes[`GET /conversations/${conversation.id}/messages`] = ({ cursor }) => {
      const older = messages.filter(message => message.sent_at < cursor);
      const items = older.slice(0, MESSAGE_PAGE_SIZE);

      return { items, next_cursor: older.length > items.length ? items.at(-1).sent_at : null };
    };

    const chat = { id: conversation.id, conversation, messages, write };
    chats.push(chat);
    return chat;
  }

  routes['POST /catch-up'] = ({ revisions }) => ({
    changes: chats
      .filter(({ id, conversation }) => conversation.revision !== revisions[id])
      .map(({ id, conversation, messages }) => {
        const changed = messages.filter(message => message.revision > (revisions[id] ?? 0));
        const restart = changed.length > MESSAGE_PAGE_SIZE;

        return { conversation, messages: changed.slice(0, MESSAGE_PAGE_SIZE), restart };
      }),
    removed_ids: [],
    has_more: false,
    server_time: new Date().toISOString(),
  });

  socket.handlers['message.send'] = ({ conversation_id, client_id, body }) => {
    const chat = chats.find(({ id }) => id === conversation_id);

    return (
      chat.messages.find(message => message.client_id === client_id) ??
      chat.write(ME, body, { client_id })
    );
  };

  return addChat;
}
