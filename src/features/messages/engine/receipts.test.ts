import { BILAL, ME } from '@test/builders';
import { A_MOMENT, anEngine, settle } from '@test/chatEngine';

const reported = ({ socket }) => ({
  delivered: socket.sent('delivered').map(mark => mark.message_id),
  read: socket.sent('read').map(mark => mark.message_id),
});

function readElsewhere({ server, chat }, { sent_at }, unread_count) {
  const marks = { profile_id: ME.id, last_delivered_at: sent_at, last_read_at: sent_at };
  const revision = ++chat.conversation.revision;

  chat.conversation.unread_count = unread_count;
  server.socket.push('receipt', { conversation_id: chat.id, revision, ...marks });
}

test('a burst of messages is reported as delivered once', async () => {
  const { server, chat } = await anEngine();

  const [, , last] = ['1', '2', '3'].map(body => chat.write(BILAL, body));
  await settle(A_MOMENT);

  expect(reported(server)).toEqual({ delivered: [last.id], read: [] });
});

test('a message that is read at once is not also reported as delivered', async () => {
  const { engine, server, chat } = await anEngine();
  const message = chat.write(BILAL, 'hi');

  engine.markRead(message);
  await settle(A_MOMENT);

  expect(reported(server)).toEqual({ delivered: [], read: [message.id] });
});

test('of what was read offline, only the latest mark is reported, also after a restart', async () => {
  const phone = await anEngine();
  const seen = ['1', '2'].map(body => phone.chat.write(BILAL, body));
  phone.server.goDown();
  seen.forEach(phone.engine.markRead);
  phone.chat.write(BILAL, 'not seen');
  await phone.kill();

  phone.server.comeBack();
  await anEngine(phone);

  expect(reported(phone.server).read).toEqual([seen[1].id]);
});

test('a chat that another device reads through clears without a request', async () => {
  const phone = await anEngine();

  readElsewhere(phone, phone.chat.write(BILAL, 'hi'), 0);
  await settle(A_MOMENT);

  expect(phone.row().unread_count).toBe(0);
  expect(phone.server.received('POST /catch-up')).toHaveLength(1);
});

test('what another device leaves unread is counted by the server', async () => {
  const phone = await anEngine();
  const [first] = ['1', '2', '3'].map(body => phone.chat.write(BILAL, body));

  readElsewhere(phone, first, 2);
  await settle(A_MOMENT);

  expect(phone.row().unread_count).toBe(2);
});
