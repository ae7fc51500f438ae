import { ballotOf, MESSAGE_PAGE_SIZE, withoutContent } from '@tapri/contract';

import { responseOf, withResponse } from '@features/messages/store/responses';
import { ApiError } from '@shared/services/apiError';

import { aConversation, aMessage, ME } from '../builders';

function pageOf(messages) {
  const items = messages.slice(0, MESSAGE_PAGE_SIZE);

  return { items, next_cursor: messages.length > items.length ? items.at(-1).sent_at : null };
}

const sent = message => ({ id: message.id, sent_at: message.sent_at, message });

/** One chat on the server. Its `messages` run newest first. */
function createChat(conversation, routes, socket) {
  const messages = [];

  routes[`GET /conversations/${conversation.id}/messages`] = ({ cursor, after }) =>
    after
      ? pageOf(messages.filter(message => message.sent_at > after).reverse())
      : pageOf(messages.filter(message => message.sent_at < cursor));
  routes[`GET /conversations/${conversation.id}/changes`] = ({ since, cursor }) =>
    pageOf(messages.filter(message => message.revision > since && message.sent_at < cursor));

  return {
    id: conversation.id,
    conversation,
    messages,
    hiddenIds: [],
    receipts: [],

    /** Moves `reader`'s marks up to a message, and announces it. */
    read(reader, { sent_at }) {
      const marks = { profile_id: reader.id, last_delivered_at: sent_at, last_read_at: sent_at };
      const receipt = {
        conversation_id: conversation.id,
        revision: conversation.revision,
        ...marks,
      };
      const count = messages.filter(message => message.sent_at > sent_at).length;

      this.receipts.push({ ...receipt, unread: { count, until: conversation.active_at } });
      socket.push('receipt', receipt);
    },

    /** Stores a message from `sender`, and announces it. */
    write(sender, body, fields = {}) {
      const sentAt = Math.max(Date.now(), Date.parse(conversation.active_at) + 1);
      const message = aMessage({
        conversation_id: conversation.id,
        sender_id: sender.id,
        body,
        sent_at: new Date(sentAt).toISOString(),
        revision: ++conversation.revision,
        ...fields,
      });

      conversation.active_at = message.sent_at;
      if (sender !== ME) conversation.unread_count++;
      messages.unshift(message);
      routes[`GET /messages/${message.id}`] = message;
      socket.push('message.new', { ...message });
      return message;
    },

    change(message, fields) {
      if (fields.deleted_for_all && message.sender_id !== ME.id)
        conversation.unread_count = Math.max(conversation.unread_count - 1, 0);
      Object.assign(message, fields, { revision: ++conversation.revision });
      socket.push('message.updated', { ...message });
      return message;
    },

    /** Sets `member`'s reaction or paid mark on a message. */
    respond(member, message, change) {
      const response = { ...responseOf(message, member.id), ...change };
      const revision = ++conversation.revision;

      Object.assign(message, withResponse(message, response), { revision });
      socket.push('message.responded', {
        ...response,
        conversation_id: conversation.id,
        message_id: message.id,
        sent_at: message.sent_at,
        revision,
      });
    },
  };
}

/** Just enough of the chat backend for the app to talk to. */
export function serveChats(routes, socket) {
  const chats = [];
  let epoch = 1;

  const chatOf = ({ conversation_id }) => chats.find(({ id }) => id === conversation_id);

  function find(messageId) {
    const message = chats.flatMap(chat => chat.messages).find(({ id }) => id === messageId);
    if (message.deleted_for_all) throw new ApiError('message_deleted');

    return message;
  }

  const change = (message, fields) => chatOf(message).change(message, fields);
  const erase = message => change(message, { ...withoutContent(message), deleted_for_all: true });

  routes['POST /catch-up'] = ({ revisions }) => ({
    changes: chats
      .filter(({ id, conversation }) => conversation.revision !== revisions[id])
      .map(({ id, conversation, messages, hiddenIds }) => {
        const changed = messages.filter(message => message.revision > (revisions[id] ?? 0));
        const has_gap = changed.length > MESSAGE_PAGE_SIZE;

        return {
          conversation: { ...conversation, last_message: messages[0] ?? null },
          messages: has_gap ? pageOf(messages).items : changed,
          hidden_ids: hiddenIds,
          restart: has_gap,
          has_gap,
        };
      }),
    removed_ids: [],
    receipts: chats.flatMap(chat => chat.receipts),
    marks_cursor: '1',
    has_more: false,
    epoch: String(epoch),
    server_time: new Date().toISOString(),
  });

  routes['GET /open-cards'] = () =>
    pageOf(
      chats
        .flatMap(chat => chat.messages)
        .filter(({ card, closed }) => card && ballotOf(card) && !closed),
    );

  socket.handlers['conversation.arrange'] = ({ conversation_id, preference, value }) => {
    const { conversation } = chatOf({ conversation_id });

    conversation.preferences[preference] = value;
    conversation.revision++;
  };
  socket.handlers['message.send'] = ({ conversation_id, body, ...fields }) => {
    const chat = chatOf({ conversation_id });
    const earlier = chat.messages.find(message => message.client_id === fields.client_id);

    return sent(earlier ?? chat.write(ME, body || null, JSON.parse(JSON.stringify(fields))));
  };
  socket.handlers['message.forward'] = ({ message_id, body, ...address }) => {
    const { attachment, post_id, card } = find(message_id);

    return sent(
      chatOf(address).write(ME, body, {
        ...address,
        attachment,
        post_id,
        card,
        forwarded: true,
      }),
    );
  };
  socket.handlers['message.respond'] = ({ message_id, ...fields }) => {
    const message = find(message_id);

    chatOf(message).respond(ME, message, JSON.parse(JSON.stringify(fields)));
    return message;
  };
  socket.handlers['message.pin'] = ({ message_id, pinned }) => {
    const { conversation } = chatOf(find(message_id));

    conversation.pinned_ids = pinned ? [message_id] : undefined;
    conversation.revision++;
  };
  socket.handlers['message.close'] = ({ message_id }) => change(find(message_id), { closed: true });
  socket.handlers['message.edit'] = ({ message_id, body }) =>
    change(find(message_id), { body, edited_at: new Date().toISOString() });
  socket.handlers['message.delete'] = ({ message_id, scope }) => {
    const message = find(message_id);
    const chat = chatOf(message);
    if (scope === 'everyone') return erase(message);

    chat.messages.splice(chat.messages.indexOf(message), 1);
    chat.hiddenIds.push(message_id);
    chat.conversation.revision++;
  };
  socket.handlers['message.withdraw'] = ({ client_id }) => {
    const message = chats.flatMap(chat => chat.messages).find(each => each.client_id === client_id);

    if (message) erase(message);
  };

  return {
    addChat(others, fields = {}) {
      chats.push(createChat(aConversation([ME, others].flat(), fields), routes, socket));
      return chats.at(-1);
    },
    /** Puts a chat back to when it had this many messages. */
    restoreBackup({ conversation, messages }, count) {
      epoch++;
      messages.splice(0, messages.length - count);
      conversation.revision = count;
    },
  };
}
