import { act, fireEvent, screen } from '@testing-library/react-native';

import { ME } from '@test/builders';
import { aPost, aServerWithPosts } from '@test/posts';
import { renderScreen, tap, wait } from '@test/render';

import { UpdateScreen } from './UpdateScreen';

async function watchTwo(fields = {}) {
  const [first, second] = ['First', 'Second'].map(text => aPost({ kind: 'update', text, ...fields }));
  const app = await renderScreen(UpdateScreen, {
    params: { postId: first.id },
    server: aServerWithPosts([second, first]),
  });
  await wait();

  return { ...app, first, second };
}

test('a photo gives way to the next after five seconds', async () => {
  await watchTwo();

  await wait(5000);

  expect(screen.getByText('Second')).toBeVisible();
});

test('taps go on and back', async () => {
  await watchTwo();

  await tap('Next');
  expect(screen.getByLabelText('Update 2 of 2')).toBeVisible();

  await tap('Previous');
  expect(screen.getByLabelText('Update 1 of 2')).toBeVisible();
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

test('the author can see who viewed', async () => {
  const { navigations, first } = await watchTwo({ author: ME, view_count: 3 });

  await tap('3 views');

  expect(navigations).toMatchObject([
    { name: 'Visitors', params: { postId: first.id, visits: 'views' } },
  ]);
});
