import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { ARRANGE, DELETE, EDIT, RESPOND, SEND } from '@features/messages/store/kinds';
import { CANCELLATION, POST } from '@features/posts/store/kinds';
import { nullIfNotFound } from '@shared/services/apiError';

import { queryAsOwner } from '../../backend/tests/support/builders';

const EMOJI = ['👍', '😂', '🔥', null];
const EVENTS = ['message.new', 'message.updated', 'message.responded', 'receipt'];
const COPIES = ['page', 'index', 'chat', 'counts'];

const oneOf = (items, choice) => items[choice % items.length];

function changeOneOf(messages, { phone, chat, choice }, kind, change) {
  const message = oneOf(messages, choice);

  if (message)
    phone.session.outbox.add(kind, { ...change, chatId: chat.id, message_id: message.id });
}

const held = ({ phone, chat }) => phone.heldIn(chat.id);
const own = step => held(step).filter(message => message.sender_id === step.phone.member.id);

/** Stores a message as a newer server would, with no event and no check of its card. */
export function storeUnheard(chat, sender, content) {
  const draft = { conversation_id: chat.id, sender_id: sender.id, client_id: randomUUID() };

  return queryAsOwner(
    sql`select send_message(${JSON.stringify({ ...draft, words: '', ...content })})`,
  );
}

/** What can happen on one phone, each with how often it should. `choice` is a random number. */
export const OPERATIONS = {
  send: {
    weight: 12,
    run({ phone, chat, choice }) {
      const id = phone.session.outbox.add(SEND, {
        chatId: chat.id,
        content: { body: `text ${choice}` },
      });
      phone.typed.push({ id, chatId: chat.id });
    },
  },
  edit: {
    weight: 3,
    run: step =>
      changeOneOf(
        own(step).filter(message => !message.unreadable),
        step,
        EDIT,
        { body: `edit ${step.choice}` },
      ),
  },
  react: {
    weight: 5,
    run: step => changeOneOf(held(step), step, RESPOND, { emoji: oneOf(EMOJI, step.choice >> 8) }),
  },
  deleteForEveryone: {
    weight: 2,
    run: step => changeOneOf(own(step), step, DELETE, { scope: 'everyone' }),
  },
  deleteForMe: { weight: 1, run: step => changeOneOf(held(step), step, DELETE, { scope: 'me' }) },
  read: {
    weight: 2,
    run: ({ phone, chat }) => chat.last_message && phone.engine.markRead(chat.last_message),
  },
  arrange: {
    weight: 1,
    run({ phone, chat, choice }) {
      const preference = oneOf(['pinned', 'muted', 'archived'], choice);
      phone.session.outbox.add(ARRANGE, { chatId: chat.id, preference, value: choice % 2 === 0 });
    },
  },
  receiveUnknownKind: {
    weight: 1,
    run: ({ phone, chat }) => storeUnheard(chat, phone.member, { card: { kind: 'hologram' } }),
  },

  post: {
    weight: 2,
    run({ phone, choice }) {
      const text = `post ${choice}`;
      phone.posted.set(phone.session.outbox.add(POST, { kind: 'moment', text }), text);
    },
  },
  editPost: {
    weight: 1,
    run({ phone, choice }) {
      const id = [...phone.posted.keys()].at(-1);
      const text = `edited ${choice}`;
      if (!id) return;

      phone.session.outbox.amend(POST, id, { kind: 'moment', text, isEdited: true });
      phone.posted.set(id, text);
    },
  },
  cancelPost: {
    weight: 1,
    run({ phone }) {
      const id = [...phone.posted.keys()].at(-1);
      if (!id) return;

      phone.session.outbox.add(CANCELLATION, { client_id: id });
      phone.session.outbox.discard(id);
      phone.posted.delete(id);
    },
  },

  openChat: { weight: 3, run: ({ phone, chat }) => phone.openChat(chat.id) },
  scrollBack: {
    weight: 3,
    run: ({ phone, chat }) => phone.pending.push(phone.engine.history.loadOlder(chat.id)),
  },
  jump: {
    weight: 1,
    async run({ phone, chat, choice }) {
      const stored = await queryAsOwner(
        sql`select id from messages where conversation_id = ${chat.id} order by sent_at`,
      );
      const jumping = phone.engine.history.showAround(chat.id, oneOf(stored, choice).id);

      phone.pending.push(jumping.catch(nullIfNotFound));
    },
  },

  dropConnection: { weight: 1, run: ({ phone }) => phone.session.socket.close() },
  reconnect: {
    weight: 2,
    run: ({ phone }) => phone.session.socket.isConnected() || phone.session.socket.reconnect(),
  },
  loseAcknowledgement: { weight: 1, run: ({ phone }) => phone.faults.add('acknowledgement') },
  loseAnswerToPost: { weight: 1, run: ({ phone }) => phone.faults.add('/posts') },
  loseEvent: { weight: 1, run: ({ phone, choice }) => phone.faults.add(oneOf(EVENTS, choice)) },
  failWrite: { weight: 2, run: ({ phone, choice }) => phone.faults.add(oneOf(COPIES, choice)) },
  restart: { weight: 1, run: ({ phone }) => phone.kill().then(phone.launch) },
  letTimePass: { weight: 12, run: ({ phone }) => phone.member.http.get('/me') },
};
