import { act, screen } from '@testing-library/react-native';

import { BILAL } from '@test/builders';
import { hold } from '@test/chats';
import { aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aList, aRefusal } from '@test/server';

/** A phone that has been online, seen its feed, and then been restarted with no network. */
async function restartedOffline() {
  const server = aServerWithPosts([aPost({ text: 'Sunrise' })]);
  const chat = server.addChat(BILAL);
  server.routes['GET /stars'] = aList([chat.write(BILAL, 'The wi-fi password')]);
  for (let count = 0; count < 60; count++) chat.write(BILAL, 'later');
  chat.write(BILAL, 'The bill is ₹1,250');

  const { device } = await renderSignedIn({ server });
  await tap('Moments', 'tab');
  screen.unmount();
  server.goDown();
  await renderApp({ device, server });
  await tap(/Chats/, 'tab');

  return { server, chat };
}

test('Moments shows its first page', async () => {
  await restartedOffline();

  await tap('Moments', 'tab');

  expect(screen.getByText('Sunrise')).toBeVisible();
});

test('Starred shows a message from before the held history', async () => {
  await restartedOffline();

  await tap('Starred messages');

  expect(screen.getByText(/The wi-fi password/)).toBeVisible();
});

test('a search finds what the phone holds', async () => {
  await restartedOffline();

  await fillIn('Search chats and messages', '1250');
  await wait();

  expect(screen.getByText('Bilal: The bill is ₹1,250')).toBeVisible();
});

test('a new star shows in Starred at once, and is sent on reconnect', async () => {
  const server = aServerWithPosts([], { 'PUT /stars/*': {} });
  const { id } = server.addChat(BILAL).write(BILAL, 'Keep this');
  await renderSignedIn({ server });
  server.goDown();
  await tap(/Chats/, 'tab');
  await tap(/Bilal Khan/);

  await hold('Keep this');
  await tap('Star');
  await tap('Back');
  await tap('Starred messages');
  expect(screen.getByText('Bilal: Keep this')).toBeVisible();
  server.comeBack();
  await wait();

  expect(server.received(`PUT /stars/${id}`)).toHaveLength(1);
});

describe('when the system finds no internet', () => {
  test('a live socket stays, and the app is not offline', async () => {
    const { device, server } = await renderSignedIn();
    const reconnect = jest.spyOn(server.socket, 'reconnect');

    act(() => device.network.setState({ lacksInternet: true }));

    expect(reconnect).not.toHaveBeenCalled();
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  test('a phone with no socket is offline', async () => {
    const { device, server } = await renderSignedIn();
    server.goDown();

    act(() => device.network.setState({ lacksInternet: true }));

    expect(screen.getByText("You're offline")).toBeVisible();
  });
});

describe('with a network but no server', () => {
  async function lostFor(ms) {
    const { server } = await renderSignedIn();
    server.goDown();
    await wait(ms);

    return server;
  }

  test('a short break goes unmentioned', async () => {
    await lostFor(4500);

    expect(screen.queryByText('Connecting…')).toBeNull();
  });

  test('a strip says "Connecting…" until the server is back', async () => {
    const server = await lostFor(10_000);
    const strip = screen.getByText('Connecting…');

    act(() => server.comeBack());

    expect(strip).not.toBeOnTheScreen();
  });
});

test('Home that could not load does so when the server is back', async () => {
  const server = aServerWithPosts([], { 'GET /tiles': aRefusal('internal_error') });
  const { device } = await renderSignedIn({ server });
  screen.unmount();
  server.goDown();
  await renderApp({ device, server });
  await wait(5000);
  const failure = screen.getByText("You're offline");

  server.routes['GET /tiles'] = aList();
  act(() => server.comeBack());
  await wait();

  expect(failure).not.toBeOnTheScreen();
});
