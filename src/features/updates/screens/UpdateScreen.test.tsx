import { act, fireEvent, screen } from '@testing-library/react-native';

import { anAttachment, BILAL, ME } from '@test/builders';
import { aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderAlone, renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aRefusal } from '@test/server';

import { UpdateScreen } from './UpdateScreen';

async function watchTwo(fields = {}) {
  const [first, second] = ['First', 'Second'].map(text =>
    aPost({ kind: 'update', text, ...fields }),
  );
  const server = aServerWithPosts([second, first]);
  const chat = server.addChat(BILAL);
  const app = await renderAlone(UpdateScreen, {
    params: { postId: first.id },
    server,
  });
  await wait();

  return { ...app, chat, first, second };
}

test('a photo gives way to the next after five seconds', async () => {
  await watchTwo();

  await wait(5000);

  expect(screen.getByText('Second')).toBeVisible();
});

test('a tap on the right goes on', async () => {
  await watchTwo();

  await tap('Next');

  expect(screen.getByLabelText('Update 2 of 2')).toBeVisible();
});

test('a tap on the left goes back', async () => {
  await watchTwo();
  await tap('Next');

  await tap('Previous');

  expect(screen.getByLabelText('Update 1 of 2')).toBeVisible();
});

test('a video that was left by going back gets a new player, and so starts again', async () => {
  await watchTwo({ media: [anAttachment({ kind: 'video', duration_s: 10 })] });
  await tap('Next');
  const player = screen.getByTestId('video');

  await tap('Previous');
  await tap('Next');

  expect(player).not.toBeOnTheScreen();
  expect(screen.getByTestId('video')).toBeOnTheScreen();
});

test('the ring moves on when the Update on screen is deleted', async () => {
  const { server, first } = await watchTwo();
  server.routes[`GET /posts/${first.id}`] = aRefusal('not_found');

  server.socket.push('post.changed', { id: first.id });
  await wait();

  expect(screen.getByText('Second')).toBeVisible();
});

test('words on a colour play like a photo', async () => {
  const pieces = [{ text: 'Exams over', x: 0.5, y: 0.5, size: 0.08, look: 'plain' }];
  await watchTwo({ media: [], canvas: { backdrop: 'rose', pieces } });
  expect(screen.getByText('Exams over')).toBeVisible();

  await wait(5000);

  expect(screen.getByLabelText('Update 2 of 2')).toBeVisible();
});

test('a quick reaction goes to the direct chat', async () => {
  const { chat, first } = await watchTwo();

  await tap('🔥');

  expect(chat.messages).toMatchObject([{ body: '🔥', post_id: first.id }]);
});

test('holding pauses', async () => {
  await watchTwo();

  fireEvent(screen.getByLabelText('Next'), 'longPress');
  await wait(6000);

  expect(screen.getByText('First')).toBeVisible();
});

test('leaving the app pauses', async () => {
  const { device } = await watchTwo();

  await act(async () => device.lifecycle.setState({ isInFront: false }));
  await wait(6000);

  expect(screen.getByText('First')).toBeVisible();
});

test("opening a ring fetches the day's Updates only once more", async () => {
  const { server } = await renderSignedIn({
    server: aServerWithPosts([aPost({ kind: 'update' })]),
  });
  await tap('Moments', 'tab');
  const before = server.received('GET /posts').length;

  await tap('New Updates from Bilal Khan');

  expect(server.received('GET /posts')).toHaveLength(before + 1);
});

test('the next Update loads ahead', async () => {
  const { device, second } = await watchTwo();

  expect(device.files.download).toHaveBeenCalledWith(
    expect.objectContaining({ id: second.media[0].id }),
  );
});

test('only the Update on screen counts as viewed', async () => {
  const { server, first, second } = await watchTwo();

  expect(server.received(`PUT /posts/${first.id}/view`)).toHaveLength(1);
  expect(server.received(`PUT /posts/${second.id}/view`)).toHaveLength(0);
});

test('a reply goes to the direct chat, and points at the Update', async () => {
  const { chat, first } = await watchTwo();

  await fillIn('Send a reply', 'Where is this?');
  await tap('Send');

  expect(chat.messages).toMatchObject([{ body: 'Where is this?', post_id: first.id }]);
});

test('a half-written reply is still there on return to its Update', async () => {
  await watchTwo();
  await fillIn('Send a reply', 'Where is');

  await tap('Next');
  await tap('Previous');

  expect(screen.getByLabelText('Send a reply')).toHaveDisplayValue('Where is');
});

test('a half-written reply is forgotten once its Update has expired', async () => {
  const { device } = await watchTwo({ expires_at: new Date(Date.now() + 60_000).toISOString() });
  await fillIn('Send a reply', 'Where is');
  screen.unmount();
  await wait(120_000);

  const { app } = await renderApp({ device });

  expect(app.account.store.getState().session.drafts.store.getState()).toEqual({});
});

test('a sent reply leaves the field', async () => {
  await watchTwo();
  await fillIn('Send a reply', 'Where is this?');

  await tap('Send');

  expect(screen.getByLabelText('Send a reply')).toHaveDisplayValue('');
});

test('a reply made offline says that it is waiting', async () => {
  const { server } = await watchTwo();
  server.goDown();

  await fillIn('Send a reply', 'Where is this?');
  await tap('Send');

  expect(screen.getByText(/Your reply is waiting/)).toBeVisible();
});

test('an Update ends on time while the phone is offline', async () => {
  const { server } = await watchTwo({ expires_at: new Date(Date.now() + 30_000).toISOString() });
  await tap('Pause');
  server.goDown();

  await wait(65_000);

  expect(screen.getByText('This post is unavailable')).toBeVisible();
});

test('the author can see who viewed', async () => {
  const { navigations, first } = await watchTwo({ author: ME, view_count: 3 });

  await tap('3 views');

  expect(navigations).toMatchObject([
    { name: 'Visitors', params: { postId: first.id, visits: 'views' } },
  ]);
});
