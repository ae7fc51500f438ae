import { act, screen } from '@testing-library/react-native';

import { createHealthEngine } from '@features/vitals';
import { ApiError } from '@shared/services/apiError';
import { aFriendship, aPerson, BILAL, ME } from '@test/builders';
import { aDevice } from '@test/device';
import { fillIn, killApp, renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';
import { aCall } from '@test/server/calls';
import { CHECK_IN } from '@test/server/health';

async function withAChat() {
  const server = aServer();
  server.addChat(BILAL).write(BILAL, 'chai at 5?');

  return renderSignedIn({ server });
}

async function withAWaitingMessage() {
  const phone = await withAChat();

  phone.server.goDown();
  await tap(/Chats/, 'tab');
  await tap(/Bilal Khan/);
  await fillIn('Message', 'waiting');
  await tap('Send');
  await fillIn('Message', 'a draft');
  await tap('Back');
  return phone;
}

async function openFriends() {
  await tap(/Chats/, 'tab');
  await tap('Friends');
}

async function signOut() {
  await tap('Home', 'tab');
  await tap('Settings');
  await tap('Sign out');
  await tap('Sign out');
}

test('the app opens offline with its chats', async () => {
  const { device, server } = await withAChat();
  screen.unmount();
  server.goDown();

  await renderApp({ device, server });
  await tap(/Chats/, 'tab');

  expect(screen.getByText('chai at 5?')).toBeVisible();
});

test.each([
  ['the same version', 'keeps', '1.0 (1)', 1],
  ['a new version', 'drops', '1.1 (2)', 0],
])('a restart in %s %s the saved queries', async (_version, _outcome, appVersion, shown) => {
  const server = aServer({ 'GET /friendships': aList([aFriendship(BILAL)]) });
  const { device } = await renderSignedIn({ server });
  await openFriends();
  await wait(2000);
  screen.unmount();
  server.goDown();
  device.info.appVersion = appVersion;

  await renderApp({ device, server });
  await openFriends();

  expect(screen.queryAllByText('Bilal Khan')).toHaveLength(shown);
});

test("a waiting message is still sent after the app's screens are destroyed", async () => {
  const { server } = await withAWaitingMessage();

  screen.unmount();
  server.comeBack();
  await wait();

  expect(server.socket.sent('message.send')).toMatchObject([{ body: 'waiting' }]);
});

test.each([
  ['cannot be read', '{broken'],
  ['lacks a field', JSON.stringify({ profile: { ...ME, role: undefined, birth_date: undefined } })],
])('nothing is lost when the saved account %s', async (_how, saved) => {
  const { device, server } = await withAWaitingMessage();
  await killApp(device);
  await device.storage.setItem('account', saved);
  server.comeBack();

  await renderApp({ device, server });

  expect(server.socket.sent('message.send')).toMatchObject([{ body: 'waiting' }]);
});

test('an app that is too old asks to be updated, and keeps its outbox for afterwards', async () => {
  const { device, server } = await withAWaitingMessage();
  const serving = { ...server.routes };
  const send = jest.spyOn(server.socket.handlers, 'message.send');
  send.mockRejectedValue(new ApiError('offline'));
  server.routes['POST /catch-up'] = aRefusal('update_required');
  server.comeBack();
  await wait();
  expect(screen.getByText('Time to update Tapri')).toBeVisible();

  send.mockClear();
  Object.assign(server.routes, serving);
  await renderApp({ device, server });

  expect(send).toHaveBeenCalledWith(expect.objectContaining({ body: 'waiting' }));
});

test('every request names the version of the app', async () => {
  const { server } = await withAChat();

  expect(new Set(server.requests.map(({ headers }) => headers['App-Version']))).toEqual(
    new Set(['1.0 (1)']),
  );
});

test('a token left in the keychain by an earlier install is cleared', async () => {
  const device = aDevice();
  await device.secureStore.saveToken('left behind');

  await renderApp({ device });

  expect(await device.secureStore.readToken()).toBeNull();
});

test('a keystore that keeps failing offers sign-in, and what was saved stays', async () => {
  const { device } = await renderSignedIn();
  const { readToken } = device.secureStore;
  device.secureStore.readToken = async () =>
    (await readToken()) && Promise.reject(new Error('No key'));
  screen.unmount();
  await renderApp({ device });

  await tap('Sign in again');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await device.storage.getItem('account')).not.toBeNull();
});

test('a session that the server has ended returns to sign-in', async () => {
  await renderSignedIn({ server: aServer({ 'GET /me': aRefusal('unauthorized') }) });

  expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('an open sheet makes way for an incoming call', async () => {
  const { server } = await renderSignedIn();
  await tap('Settings');
  await tap('Sign out');

  act(() => server.socket.push('call.ring', aCall()));
  await wait();

  expect(screen.getByRole('button', { name: 'Accept' })).toBeVisible();
  expect(screen.queryByText('Sign out of Tapri?')).toBeNull();
});

describe('signing out while offline', () => {
  test('leaves no chat, draft, waiting message or token on the phone', async () => {
    const { device } = await withAWaitingMessage();

    await signOut();
    await wait(5000);

    expect(await device.storage.getAllKeys()).toEqual([]);
    expect(await device.secureStore.readToken()).toBeNull();
  });

  test('tells the server once it can, also after a restart', async () => {
    const { device, server } = await withAWaitingMessage();
    await signOut();
    screen.unmount();

    server.comeBack();
    await renderApp({ device, server });

    expect(server.received('POST /auth/sign-out')).toHaveLength(1);
    expect(await device.farewellStore.readToken()).toBeNull();
  });

  test('first names whatever waits', async () => {
    const { app } = await withAWaitingMessage();
    const health = app.account.store.getState().session.engineOf(createHealthEngine);
    await act(() => health.saveCheckIn('2027-01-07', CHECK_IN));

    await tap('Home', 'tab');
    await tap('Settings');
    await tap('Sign out');

    expect(screen.getByText(/1 message, 1 check-in, 1 draft/)).toBeVisible();
  });

  test('erases the downloaded pictures and files', async () => {
    const { device, server } = await withAChat();
    server.goDown();

    await signOut();

    expect(device.files.eraseAll).toHaveBeenCalledTimes(1);
  });

  test("shows the next member nothing of the last one's", async () => {
    const { server } = await withAChat();
    await signOut();
    server.routes['POST /auth/request'] = {};
    server.routes['POST /auth/verify'] = () => {
      server.goDown();
      return { token: 'another', profile: { ...ME, ...aPerson('Chitra Nair') } };
    };

    await fillIn('Phone number', '98765 43210');
    await tap('Send code');
    await fillIn('6-digit code', '123456');
    await tap(/Chats/, 'tab');

    expect(screen.queryByText('chai at 5?')).toBeNull();
  });
});
