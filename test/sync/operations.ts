import { timelineOf } from '@features/chats/store/chat';

const RECENT = 12;
const EMOJI = ['👍', '😂', '🔥', null];
const EVENTS = ['message.new', 'message.updated', 'message.responded', 'receipt'];

function changeOneOf(messages, { phone, chat, choice }, change) {
  const message = messages.at(-1 - (choice % Math.min(RECENT, messages.length)));

  if (message) phone.engine.outbox.add(chat.id, { ...change, message_id: message.id });
}

const ownMessages = ({ phone, chat }) =>
  timelineOf(chat).filter(message => message.sender_id === phone.member.id);

/** What can happen on one phone, each with how often it should. `choice` is a random number. */
export const OPERATIONS = {
  send: {
    weight: 12,
    run({ phone, chat, choice }) {
      phone.engine.outbox.add(chat.id, { kind: 'send', content: { body: `text ${choice}` } });
      phone.typed.push(phone.state().outbox.at(-1));
    },
  },
  edit: {
    weight: 3,
    run: step =>
      changeOneOf(ownMessages(step), step, { kind: 'edit', body: `edit ${step.choice}` }),
  },
  react: {
    weight: 5,
    run: step =>
      changeOneOf(timelineOf(step.chat), step, {
        kind: 'respond',
        emoji: EMOJI[Math.floor(step.choice / RECENT) % EMOJI.length],
      }),
  },
  deleteForEveryone: {
    weight: 2,
    run: step => changeOneOf(ownMessages(step), step, { kind: 'delete', scope: 'everyone' }),
  },
  deleteForMe: {
    weight: 1,
    run: step => changeOneOf(timelineOf(step.chat), step, { kind: 'delete', scope: 'me' }),
  },
  read: {
    weight: 2,
    run({ phone, chat }) {
      phone.engine.store.setState({ openChatId: chat.id });
      phone.engine.store.setState({ openChatId: null });
    },
  },
  arrange: {
    weight: 1,
    run({ phone, chat, choice }) {
      const preference = ['pinned', 'muted', 'archived'][choice % 3];
      phone.engine.outbox.add(chat.id, { kind: 'arrange', preference, value: choice % 2 === 0 });
    },
  },
  scrollBack: { weight: 1, run: ({ phone, chat }) => void phone.engine.history.loadOlder(chat) },
  dropConnection: { weight: 1, run: ({ phone }) => phone.session.socket.close() },
  reconnect: {
    weight: 2,
    run: ({ phone }) => phone.session.socket.isConnected() || phone.session.socket.reconnect(),
  },
  loseAcknowledgement: { weight: 1, run: ({ phone }) => phone.faults.add('acknowledgement') },
  loseEvent: {
    weight: 1,
    run: ({ phone, choice }) => phone.faults.add(EVENTS[choice % EVENTS.length]),
  },
  restart: { weight: 1, run: ({ phone }) => phone.kill().then(phone.launch) },
  letTimePass: { weight: 12, run: ({ phone }) => phone.member.http.get('/me') },
};
