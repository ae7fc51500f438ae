import { BILAL } from '@test/builders';
import { anEngine, settle } from '@test/chatEngine';

test('the app pings every 30 seconds while it is in front', async () => {
  const { server } = await anEngine();

  await settle(60_000);

  expect(server.socket.sent('presence.ping')).toHaveLength(3);
});

test('the app does not ping from the background', async () => {
  const { device, server } = await anEngine();

  device.lifecycle.setState({ isInFront: false });
  await settle(60_000);

  expect(server.socket.sent('presence.ping')).toHaveLength(1);
});

test.each([
  [59, true],
  [60, false],
])("%i seconds after a friend's ping, online is %s", async (seconds, isOnline) => {
  const { server, state } = await anEngine();
  const online_until = new Date(Date.now() + 60_000).toISOString();

  server.socket.push('presence', { profile_id: BILAL.id, online_until, last_seen: null });
  await settle(seconds * 1000);

  expect(state().presence[BILAL.id].isOnline).toBe(isOnline);
});

describe('a friend who was online', () => {
  async function loseTheServer() {
    const phone = await anEngine();
    const online_until = new Date(Date.now() + 60_000).toISOString();
    phone.server.socket.push('presence', { profile_id: BILAL.id, online_until, last_seen: null });

    phone.server.goDown();
    await settle(6000);
    return phone;
  }

  test('is not while the server is lost', async () => {
    const { state } = await loseTheServer();

    expect(state().presence[BILAL.id].isOnline).toBe(false);
  });

  test('is again when the server comes back in time', async () => {
    const { server, state } = await loseTheServer();

    server.comeBack();

    expect(state().presence[BILAL.id].isOnline).toBe(true);
  });
});

test('typing ends by itself', async () => {
  const { server, chat, state } = await anEngine();

  server.socket.push('typing', { conversation_id: chat.id, profile_id: BILAL.id });
  await settle(5000);

  expect(state().typing[chat.id]).toEqual([]);
});

test('typing ends when the message arrives', async () => {
  const { server, chat, state } = await anEngine();

  server.socket.push('typing', { conversation_id: chat.id, profile_id: BILAL.id });
  chat.write(BILAL, 'hi');

  expect(state().typing[chat.id]).toEqual([]);
});
