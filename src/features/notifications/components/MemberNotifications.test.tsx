import { act, screen } from '@testing-library/react-native';

import { aFriendship, BILAL, LONG_AGO, ME } from '@test/builders';
import { aCallPhone } from '@test/callEngine';
import { linesFor } from '@test/calls';
import { aDevice } from '@test/device';
import { anAndroid } from '@test/pocketedPhone';
import { renderSignedIn, tap, wait } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';
import { aCall } from '@test/server/calls';

function aChatPush(conversation_id) {
  const unread = [{ sender_name: 'Bilal Khan', sent_at: LONG_AGO, preview: 'hi' }];

  return { kind: 'chat', conversation_id, title: null, has_news: true, unread };
}

/** Starts the app from cold by pressing a notification. */
async function launchBy(press, server) {
  const device = aDevice();

  await device.notifications.press(...press);
  await renderSignedIn({ device, server });
  await wait();
  return device;
}

describe('from a cold start', () => {
  test('a message opens its chat', async () => {
    const server = aServer();
    const chat = server.addChat(BILAL);
    chat.write(BILAL, 'chai?');

    await launchBy(['chat', chat.id], server);

    expect(screen.getByText('chai?')).toBeVisible();
  });

  test('a missed call opens the Calls tab', async () => {
    await launchBy(['missed_call', 'chat'], aServer({ 'GET /calls': aList() }));

    expect(screen.getByRole('button', { name: 'New call' })).toBeVisible();
  });

  test('a friend request opens the requests', async () => {
    const server = aServer({ 'GET /friendships': aList([aFriendship(BILAL, 'pending')]) });

    await launchBy(['friend_request', BILAL.id], server);

    expect(screen.getByRole('button', { name: 'Accept' })).toBeVisible();
  });

  test('Accept joins the call', async () => {
    const [mine, his] = linesFor(ME, BILAL);
    const bilal = await aCallPhone(his);
    await bilal.dial();

    await launchBy(['ring', bilal.current().call.id, 'accept'], mine.server);

    expect(bilal.phase()).toBe('connected');
  });
});

test.each([
  ['nothing shows for the chat on screen', true, 0],
  ['the open chat notifies while the phone is locked', false, 1],
])('%s', async (_, isInFront, count) => {
  const server = aServer();
  const chat = server.addChat(BILAL);
  const device = await launchBy(['chat', chat.id], server);
  act(() => device.lifecycle.setState({ isInFront }));

  device.push.deliver(aChatPush(chat.id));
  await wait();

  expect(device.notifications.shown()).toHaveLength(count);
});

test('a permission prompt after Accept does not bring the ring back', async () => {
  const { device } = await renderSignedIn();
  device.permissions.request.mockReturnValue(new Promise(() => {}));
  act(() => device.push.deliver({ kind: 'ring', call: aCall(), time_left_ms: 40_000 }));
  await tap('Accept');

  act(() => device.lifecycle.setState({ isInFront: false }));
  await wait();

  expect(device.notifications.shown()).toEqual([]);
});

test('the phone still listens when Android destroys the screens', async () => {
  const { device, server } = await renderSignedIn({ device: anAndroid() });
  screen.unmount();

  server.socket.push('push', aChatPush('chat'));
  await wait();

  expect(device.notifications.shown()).toHaveLength(1);
  expect(device.inUse()).toEqual(['service for messages']);
});

test('an idle hour in the background sends nothing', async () => {
  const { device, server } = await renderSignedIn({ device: anAndroid() });
  act(() => device.lifecycle.setState({ isInFront: false }));
  await wait(5000);
  const [request, notify] = ['request', 'notify'].map(name => jest.spyOn(server.socket, name));
  server.requests.length = 0;

  await wait(3_600_000);

  expect([...server.requests, ...request.mock.calls, ...notify.mock.calls]).toEqual([]);
});

test('what goes stale in the background is fetched on return', async () => {
  const { device, server } = await renderSignedIn();
  act(() => device.lifecycle.setState({ isInFront: false }));
  server.requests.length = 0;
  act(() => server.socket.push('call.missed', aCall({ status: 'missed' })));
  await wait();
  expect(server.requests).toEqual([]);

  act(() => device.lifecycle.setState({ isInFront: true }));
  await wait();

  expect(server.received('GET /calls/unseen')).toHaveLength(1);
});

test('the end of the session leaves no notification or service', async () => {
  const { device, server } = await renderSignedIn({ device: anAndroid() });
  device.push.deliver(aChatPush('chat'));

  server.routes['GET /calls'] = aRefusal('unauthorized');
  await tap('Calls', 'tab');

  expect([device.notifications.shown(), device.inUse()]).toEqual([[], []]);
});
