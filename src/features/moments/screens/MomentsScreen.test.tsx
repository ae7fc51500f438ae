import { act, fireEvent, screen } from '@testing-library/react-native';

import { BILAL, ME } from '@test/builders';
import { aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderSignedIn, tap, wait } from '@test/render';
import { aRefusal } from '@test/server';

async function openFeed(posts, answers?) {
  const app = await renderSignedIn({ server: aServerWithPosts(posts, answers) });
  await tap('Moments', 'tab');

  return app;
}

async function deletePost() {
  await tap('More');
  await tap('Delete');
  await wait();
  await tap('Delete');
}

test('the feed loads only the small version of a photo', async () => {
  const { device } = await openFeed([aPost()]);

  expect(device.files.download.mock.calls).toMatchObject([[{ name: 'small.webp' }]]);
});

test("a post's age moves on while the feed stays open", async () => {
  await openFeed([aPost({ created_at: new Date().toISOString() })]);

  await wait(3.5 * 60_000);

  expect(screen.getByText('3 min ago')).toBeVisible();
});

test('a double tap likes a photo without opening it', async () => {
  await openFeed([aPost()]);

  fireEvent.press(screen.getByLabelText('Photo 1 of 1'));
  await tap('Photo 1 of 1');

  expect(screen.getByText('1 like')).toBeVisible();
  expect(screen.queryByLabelText('Zoom')).toBeNull();
});

test('a single tap opens a photo in the viewer', async () => {
  await openFeed([aPost()]);

  await tap('Photo 1 of 1');

  expect(screen.getByLabelText('Zoom')).toBeVisible();
});

test('a like made offline shows at once, and is sent on reconnect', async () => {
  const post = aPost({ like_count: 2 });
  const { server } = await openFeed([post]);
  server.goDown();

  await tap('Like');
  expect(screen.getByText('3 likes')).toBeVisible();
  server.comeBack();
  await wait();

  expect(server.received(`PUT /posts/${post.id}/like`)).toHaveLength(1);
});

test('a like that is refused is taken back', async () => {
  const post = aPost({ like_count: 2 });
  const { server } = await openFeed([post]);
  server.routes[`PUT /posts/${post.id}/like`] = aRefusal('not_found');

  await tap('Like');

  expect(screen.getByText('2 likes')).toBeVisible();
  expect(screen.getByText("We couldn't find that.")).toBeVisible();
});

test('a like whose answer was lost stays', async () => {
  const post = aPost();
  const { server } = await openFeed([post]);
  server.routes[`PUT /posts/${post.id}/like`] = aRefusal('internal_error');

  await tap('Like');

  expect(screen.getByText('1 like')).toBeVisible();
});

test('an edit shows in the feed', async () => {
  const post = aPost({ author: ME });
  await openFeed([post], { [`PATCH /posts/${post.id}`]: changes => ({ ...post, ...changes }) });
  await tap('More');
  await tap('Edit');

  await fillIn('Text', 'Sunset');
  await tap('Save');

  expect(screen.getByText('Sunset')).toBeVisible();
});

test('a post that is deleted offline goes at once, and from the server on reconnect', async () => {
  const post = aPost({ author: ME });
  const { server } = await openFeed([post], { [`DELETE /posts/${post.id}`]: {} });
  server.goDown();

  await deletePost();
  expect(screen.queryByText('Sunrise')).toBeNull();
  server.comeBack();
  await wait();

  expect(server.received(`DELETE /posts/${post.id}`)).toHaveLength(1);
});

test('deleting a post that the server has already deleted removes it', async () => {
  const post = aPost({ author: ME });
  await openFeed([post], { [`DELETE /posts/${post.id}`]: aRefusal('not_found') });

  await deletePost();

  expect(screen.getByText('No Moments yet')).toBeVisible();
});

test('a hidden post leaves the open feed, and its photo leaves the phone', async () => {
  const post = aPost();
  const { server, device } = await openFeed([post]);
  server.routes[`GET /posts/${post.id}`] = aRefusal('not_found');

  server.socket.push('post.changed', { id: post.id });
  await wait();

  expect(screen.getByText('No Moments yet')).toBeVisible();
  expect(device.files.forgetDownloads).toHaveBeenCalledWith(post.media[0].id);
});

describe("a friend's new post", () => {
  async function hearOfPost(scrolledTo) {
    const posts = [aPost()];
    const { server } = await openFeed(posts);
    const sizes = { contentSize: { height: 2000 }, layoutMeasurement: { height: 800 } };
    fireEvent.scroll(screen.getByText('Sunrise'), {
      nativeEvent: { ...sizes, contentOffset: { y: scrolledTo } },
    });

    const post = aPost({ text: 'Dosa?' });
    posts.unshift(post);
    server.routes[`GET /posts/${post.id}`] = post;
    await act(async () => server.socket.push('post.new', post));
    await wait();

    return { server, post };
  }

  test('shows by itself at the top of the feed', async () => {
    await hearOfPost(0);

    expect(screen.getByText('Dosa?')).toBeVisible();
    expect(screen.queryByText('New posts')).toBeNull();
  });

  test('waits behind New posts further down', async () => {
    await hearOfPost(200);

    await tap('New posts');

    expect(screen.getByText('Dosa?')).toBeVisible();
  });

  test('takes New posts with it when it is deleted', async () => {
    const { server, post } = await hearOfPost(200);
    server.routes[`GET /posts/${post.id}`] = aRefusal('not_found');

    server.socket.push('post.changed', { id: post.id });
    await wait();

    expect(screen.queryByText('New posts')).toBeNull();
  });
});

test('a double tap likes a Moment that has only words', async () => {
  await openFeed([aPost({ media: [] })]);

  fireEvent.press(screen.getByText('Sunrise'));
  fireEvent.press(screen.getByText('Sunrise'));
  await wait();

  expect(screen.getByText('1 like')).toBeVisible();
});

test('600 line breaks show as one empty line', async () => {
  await openFeed([aPost({ text: `top${'\n'.repeat(600)}foot` })]);

  expect(screen.getByText(/^top/)).toHaveTextContent('top\n\nfoot', { normalizer: text => text });
});

test('a Moment of many lines is folded until it is opened', async () => {
  await openFeed([aPost({ text: 'a\n'.repeat(600) })]);

  await tap('Read more');

  expect(screen.getByText('Show less')).toBeVisible();
});

test("the count follows someone else's comment", async () => {
  const post = aPost();
  const { server } = await openFeed([post]);

  post.comment_count = 1;
  server.socket.push('post.changed', { id: post.id });
  await wait();

  expect(screen.getByRole('button', { name: '1 comment' })).toBeVisible();
});

test('a half-written comment is still there after Back', async () => {
  await openFeed([aPost()]);
  await tap('0 comments');
  await fillIn('Add a comment', 'That sk');

  await tap('Back');
  await tap('0 comments');

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('That sk');
});

test('a report names the Moment and its reason', async () => {
  const post = aPost();
  const answers = { 'POST /reports': {}, [`GET /profiles/${BILAL.id}`]: BILAL };
  const { server } = await openFeed([post], answers);
  await tap('More');
  await tap('Report');

  await tap('Spam', 'radio');
  await tap('Send report');

  expect(server.received('POST /reports')).toMatchObject([
    { target_type: 'post', target_id: post.id, reason: 'Spam' },
  ]);
});
