import { SEND } from '@features/messages';
import { ApiError } from '@shared/services/apiError';
import { BILAL } from '@test/builders';
import { settle } from '@test/chatEngine';
import { aLocalPhoto } from '@test/device/media';
import { anAndroid, aPocketedPhone } from '@test/pocketedPhone';
import { aServer } from '@test/server';

import { createReachability } from './reachability';

const HOUR_MS = 3_600_000;

function sessionOf(app) {
  return app.account.store.getState().session;
}

function stateOf(device) {
  return { holds: device.inUse(), isWaking: device.background.isWaking };
}

test('a process that starts with no screen stays connected, and listens for pushes', async () => {
  const { device, server } = await aPocketedPhone();

  expect(stateOf(device)).toEqual({ holds: ['service for messages'], isWaking: true });
  expect(server.socket.sent('push.listen')).toMatchObject([{ in_front: false }]);
});

test('nothing runs until notifications are allowed', async () => {
  const device = anAndroid();
  device.notifications.isAllowed = async () => false;

  await aPocketedPhone({ device });

  expect(stateOf(device)).toEqual({ holds: [], isWaking: false });
});

test('turning "Stay connected" off holds after a reboot', async () => {
  const { app, device } = await aPocketedPhone();
  sessionOf(app).engineOf(createReachability).choose(false);
  await app.account.close();

  await aPocketedPhone({ device });

  expect(stateOf(device)).toEqual({ holds: [], isWaking: false });
});

test('signing out stops the service and the wake-ups', async () => {
  const { app, device } = await aPocketedPhone();

  await app.account.signOut();

  expect(stateOf(device)).toEqual({ holds: [], isWaking: false });
});

test('after a reboot it asks for what came while the phone was off', async () => {
  const { app, device, deliver } = await aPocketedPhone();
  await deliver({ kind: 'calls_seen' });
  await app.account.close();
  const switchedOffAt = Date.now();
  await settle(HOUR_MS);

  const { server } = await aPocketedPhone({ device });

  const [{ since }] = server.socket.sent('push.listen');
  expect(switchedOffAt - Date.parse(since)).toBe(5000);
});

test('a change of network asks for what came in the gap', async () => {
  const { device, server } = await aPocketedPhone();

  device.network.setState({ kind: 'cellular' });
  await settle();

  expect(server.socket.sent('push.listen')[1]).toEqual({
    in_front: false,
    since: expect.any(String),
  });
});

test.each([
  ['replaces a connection that died in Doze', () => Promise.reject(new ApiError('offline')), 1],
  ['leaves a live connection alone', () => ({}), 0],
])('a wake-up %s', async (_, answer, reconnects) => {
  const { device, server } = await aPocketedPhone();
  const reconnect = jest.spyOn(server.socket, 'reconnect');
  server.socket.handlers['push.listen'] = answer;

  void device.background.wake();
  await settle();

  expect(reconnect).toHaveBeenCalledTimes(reconnects);
});

test('a file holds the service for as long as it waits to be sent', async () => {
  const server = aServer();
  const chat = server.addChat(BILAL);
  const { app, device } = await aPocketedPhone({ server });
  const { outbox } = sessionOf(app);
  server.goDown();

  const entryId = outbox.add(SEND, { chatId: chat.id, content: {} }, [aLocalPhoto()]);
  expect(device.inUse()).toContain('service for uploads');

  outbox.discard(entryId);
  expect(device.inUse()).not.toContain('service for uploads');
});
