import { act, screen } from '@testing-library/react-native';

import { aFriendship, aPerson, BILAL, ME } from '@test/builders';
import { aDevice } from '@test/device';
import { fillIn, renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';
import { aCall } from '@test/server/calls';

async function withAChat() {
  const server = aServer();
  server.addChat(BILAL).write(BILAL, 'chai at 5?');

  return renderSignedIn({ server });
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

test("the socket closes with the app's screens", async () => {
  const { server } = await withAChat();

  screen.unmount();

  expect(server.socket.isConnected()).toBe(false);
});

test('a token left in the keychain by an earlier install is cleared', async () => {
  const device = aDevice();
  await device.secureStore.saveToken('left behind');

  await renderApp({ device });

  expect(await device.secureStore.readToken()).toBeNull();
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
    const { device, server } = await withAChat();
    server.goDown();
    await tap(/Chats/, 'tab');
    await tap(/Bilal Khan/);
    await fillIn('Message', 'waiting');
    await tap('Send');
    await fillIn('Message', 'a draft');
    await tap('Back');

    await signOut();
    await wait(5000);

    expect(await device.storage.getAllKeys()).toEqual([]);
    expect(await device.secureStore.readToken()).toBeNull();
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
