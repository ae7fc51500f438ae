import { deletedProfile } from '@tapri/contract';
import { screen } from '@testing-library/react-native';

import { aPerson, BILAL, ME } from '@test/builders';
import { aDevice } from '@test/device';
import { aComment, aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderAlone, tap, wait } from '@test/render';
import { aList } from '@test/server';

import { CommentsScreen } from './CommentsScreen';

const CHITRA = aPerson('Chitra');
const post = aPost();
const PATH = `/posts/${post.id}/comments`;

async function openThread(newestFirst, device?) {
  const server = aServerWithPosts([post], {
    [`GET ${PATH}`]: () => aList([...newestFirst]),
    [`POST ${PATH}`]: ({ body }) => aComment(post, ME, { body }),
  });
  const app = await renderAlone(CommentsScreen, { params: { postId: post.id }, server, device });
  await wait();

  return app;
}

async function hearOfChange(server) {
  server.socket.push('post.changed', { id: post.id });
  await wait();
}

test("an open thread shows someone else's new comment", async () => {
  const comments = [];
  const { server } = await openThread(comments);

  comments.push(aComment(post, CHITRA));
  await hearOfChange(server);

  expect(screen.getByText('Lovely')).toBeVisible();
});

test('an open thread loses a comment that is deleted', async () => {
  const comments = [aComment(post, CHITRA)];
  const { server } = await openThread(comments);

  comments.pop();
  await hearOfChange(server);

  expect(screen.getByText('No comments yet')).toBeVisible();
});

test('a comment of 600 lines is folded', async () => {
  await openThread([aComment(post, CHITRA, { body: 'a\n'.repeat(600) })]);

  expect(screen.getByRole('button', { name: 'Read more' })).toBeVisible();
});

test('a reply names the comment that it answers', async () => {
  const first = aComment(post, CHITRA);
  const { server } = await openThread([first]);

  await tap('Reply to Chitra');
  await fillIn('Add a comment', 'It was');
  await tap('Send');

  expect(server.received(`POST ${PATH}`)).toMatchObject([
    { body: 'It was', reply_to_id: first.id },
  ]);
});

test('a reply stands under the comment that it answers', async () => {
  const first = aComment(post, CHITRA, { body: 'said first' });
  const reply_to = { id: first.id, author_name: 'Chitra' };

  await openThread([
    aComment(post, BILAL, { body: 'said back', reply_to }),
    aComment(post, ME, { body: 'said second' }),
    first,
  ]);

  const [, answered, reply] = screen.getAllByText(/^said/);
  expect(answered).toHaveTextContent('said first');
  expect(reply).toHaveTextContent('said back');
});

test('an @ suggests people, and choosing one writes their handle', async () => {
  await openThread([aComment(post, CHITRA)]);

  await fillIn('Add a comment', 'look @Chi');
  await tap(new RegExp(`@${CHITRA.handle}`));

  expect(screen.getByLabelText('Add a comment').props.value).toBe(`look @${CHITRA.handle} `);
});

test("a mention shows its member's name, and opens their profile", async () => {
  const mentions = [{ handle: 'old_handle', profile_id: CHITRA.id, display_name: 'Chitra' }];
  const { navigations } = await openThread([
    aComment(post, BILAL, { body: 'hi @old_handle', mentions }),
  ]);

  await tap('@Chitra', 'link');

  expect(navigations).toMatchObject([{ name: 'MemberProfile', params: { profileId: CHITRA.id } }]);
});

test("in Hindi, a deleted member's comment has no English name", async () => {
  const device = aDevice();
  device.locale.language = () => 'hi';

  await openThread([aComment(post, deletedProfile(CHITRA.id))], device);

  expect(screen.getByText('Lovely')).toBeVisible();
  expect(screen.queryByText('Deleted user')).toBeNull();
  expect(screen.queryByLabelText(/Deleted user/)).toBeNull();
});
