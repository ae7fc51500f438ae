import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { httpWith } from '../../support/clients';
import { eventually } from './programs';

const sockets = [];

afterEach(() => sockets.forEach(socket => socket.close()));

function connect({ token }, { url }) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 200,
    reconnectionDelayMax: 500,
  });
  sockets.push(socket);

  return socket;
}

/** Sends as the app's outbox does: with the same client id, until the server acknowledges. */
export function aSender(member, chatId: string, target) {
  const socket = connect(member, target);
  const sender = { acknowledged: [], tries: 0, send };

  async function send() {
    const draft = { conversation_id: chatId, client_id: randomUUID(), body: 'x'.repeat(100) };

    await eventually(async () => {
      if (!socket.connected) throw new Error('The sender is offline.');

      sender.tries++;
      const { id, error } = await socket.timeout(10_000).emitWithAck('message.send', draft);
      if (error) throw new Error(error.code);
      sender.acknowledged.push(id);
    });
  }

  return sender;
}

/** Follows a chat as the app does. It never polls: only a connection or an event makes it ask. */
export function aReceiver(member, chatId: string, target) {
  const socket = connect(member, target);
  const http = httpWith(member.token, target);
  const received = [];
  let held = 0;
  let turn = Promise.resolve();

  function take(message) {
    received.push(message.id);
    held = message.revision;
  }

  async function catchUp() {
    const missed = [];
    let query = {};

    do {
      const { body } = await http.get(`/conversations/${chatId}/messages`).query(query).expect(200);
      const news = body.items.filter(message => message.revision > held);

      missed.push(...news);
      query = { cursor: news.length === body.items.length && body.next_cursor };
    } while (query.cursor);

    missed.reverse().forEach(take);
  }

  function follow(revision: number, message?) {
    turn = turn.then(async () => {
      if (message && revision === held + 1) take(message);
      else if (revision > held) await eventually(() => socket.active && catchUp());
    });
  }

  socket.on('connect', () => follow(Infinity));
  socket.on('conversation.changed', ({ revision }) => follow(revision));
  socket.on('message.new', message => follow(message.revision, message));

  return { received };
}
