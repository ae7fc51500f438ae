import { BILAL, ME } from '@test/builders';
import { A_MOMENT, anEngine, settle } from '@test/chatEngine';
import { aServer } from '@test/server';

import { tickOf } from '../store/marks';

const reported = ({ socket }) => ({
  delivered: socket.sent('delivered').map(mark => mark.message_id),
  read: socket.sent('read').map(mark => mark.message_id),
});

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

  phone.chat.read(ME, phone.chat.write(BILAL, 'hi'));
  await settle(A_MOMENT);

  expect(phone.row().unread_count).toBe(0);
  expect(phone.server.received('POST /catch-up')).toHaveLength(1);
});

test('a mark that newer messages have overtaken needs no request', async () => {
  const phone = await anEngine();
  const [first] = ['1', '2', '3'].map(body => phone.chat.write(BILAL, body));

  phone.chat.read(ME, first);
  await settle(A_MOMENT);

  expect(phone.row().unread_count).toBe(2);
  expect(phone.server.received('POST /catch-up')).toHaveLength(1);
});

test('what is left of messages that came while the phone was away is counted by the server', async () => {
  const server = aServer();
  const chat = server.addChat(BILAL);
  const [first] = ['1', '2', '3'].map(body => chat.write(BILAL, body));
  const phone = await anEngine({ server, chat });

  chat.read(ME, first);
  await settle(A_MOMENT);

  expect(phone.row().unread_count).toBe(2);
});

test('a receipt that was missed offline comes with the catch-up', async () => {
  const { server, chat, row } = await anEngine();
  const message = chat.write(ME, 'hi');
  server.goDown();
  chat.read(BILAL, message);

  server.comeBack();
  await settle(A_MOMENT);

  expect(tickOf(message, row().members)).toBe('read');
});

test('a late receipt moves no tick back', async () => {
  const { chat, row } = await anEngine();
  const [first, second] = ['1', '2'].map(body => chat.write(ME, body));

  chat.read(BILAL, second);
  chat.read(BILAL, first);
  await settle(A_MOMENT);

  expect(tickOf(second, row().members)).toBe('read');
});

test('a busy chat is reported as read once a second', async () => {
  const { engine, server, chat } = await anEngine();
  const messages = ['1', '2', '3', '4'].map(body => chat.write(BILAL, body));

  for (const message of messages) {
    engine.markRead(message);
    await settle(100);
  }
  await settle(A_MOMENT);

  expect(reported(server).read).toEqual([messages[0].id, messages[3].id]);
});

test('a chat that was seen just before the app was killed is reported at the next launch', async () => {
  const phone = await anEngine();
  const message = phone.chat.write(BILAL, 'hi');
  phone.engine.store.setState({
    chats: { [phone.chat.id]: { ...phone.row(), seenAt: message.sent_at } },
  });
  await phone.kill();

  await anEngine(phone);

  expect(reported(phone.server).read).toEqual([message.id]);
});
