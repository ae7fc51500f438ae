import { BILAL, ME } from '@test/builders';
import { anEngine, settle } from '@test/chatEngine';

async function withTheChatOpen() {
  const phone = await anEngine();
  phone.engine.store.setState({ openChatId: phone.chat.id });
  return phone;
}

const reported = ({ socket }) => ({
  delivered: socket.sent('delivered').map(mark => mark.message_id),
  read: socket.sent('read').map(mark => mark.message_id),
});

test('a message in a closed chat is delivered, not read', async () => {
  const { server, chat } = await anEngine();

  const { id } = chat.write(BILAL, 'hi');

  expect(reported(server)).toEqual({ delivered: [id], read: [] });
});

test('a message in the open chat is read', async () => {
  const { server, chat } = await withTheChatOpen();

  const { id } = chat.write(BILAL, 'hi');

  expect(reported(server)).toEqual({ delivered: [], read: [id] });
});

test('a message in the open chat of a locked phone is delivered, not read', async () => {
  const { device, server, chat } = await withTheChatOpen();
  device.lifecycle.setState({ isInFront: false });

  const { id } = chat.write(BILAL, 'hi');

  expect(reported(server)).toEqual({ delivered: [id], read: [] });
});

test('unlocking the phone reads the open chat', async () => {
  const { device, server, chat } = await withTheChatOpen();
  device.lifecycle.setState({ isInFront: false });
  const { id } = chat.write(BILAL, 'hi');

  device.lifecycle.setState({ isInFront: true });

  expect(reported(server).read).toEqual([id]);
});

test('what was read offline is reported later, and nothing after it', async () => {
  const { engine, server, chat } = await anEngine();
  const seen = chat.write(BILAL, 'seen');
  server.goDown();
  engine.store.setState({ openChatId: chat.id });
  engine.store.setState({ openChatId: null });
  chat.write(BILAL, 'not seen');

  server.comeBack();
  await settle();

  expect(reported(server).read).toEqual([seen.id]);
});

test('messages that come during one report share the next', async () => {
  const { server, chat } = await withTheChatOpen();

  const [first, , last] = ['1', '2', '3'].map(body => chat.write(BILAL, body));
  await settle();

  expect(reported(server).read).toEqual([first.id, last.id]);
});

test('what another device leaves unread is counted on the phone', async () => {
  const { server, chat, state } = await anEngine();
  const [{ sent_at }] = ['1', '2', '3'].map(body => chat.write(BILAL, body));
  const marks = { profile_id: ME.id, last_delivered_at: sent_at, last_read_at: sent_at };

  server.socket.push('receipt', { conversation_id: chat.id, revision: 4, ...marks });

  expect(state().chats[chat.id].unread_count).toBe(2);
});
