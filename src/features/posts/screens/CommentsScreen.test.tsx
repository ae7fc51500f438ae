import { screen } from '@testing-library/react-native';

import { aPerson, BILAL, ME } from '@test/builders';
import { aComment, aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderAlone, tap, wait } from '@test/render';
import { aList, aRefusal } from '@test/server';

import { CommentsScreen } from './CommentsScreen';

async function openComments(author = BILAL) {
  const post = aPost({ author });
  const comments = aList([aComment(post, aPerson('Chitra'))]);
  const addComment = jest.fn(({ body }) => ({ ...aComment(post, ME), body }));
  const server = aServerWithPosts([post], {
    [`GET /posts/${post.id}/comments`]: comments,
    [`POST /posts/${post.id}/comments`]: addComment,
  });

  await renderAlone(CommentsScreen, { params: { postId: post.id }, server });
  await wait();
  return { post, server, addComment };
}

async function send(text) {
  await fillIn('Add a comment', text);
  await tap('Send');
}

async function deleteOwnComment() {
  await tap("Asha Rao's comment");
  await tap('Delete');
  await tap('Delete');
  await wait();
}

function clientIdsOf(addComment) {
  return new Set(addComment.mock.calls.map(([draft]) => draft.client_id));
}

test('a comment shows as soon as the server has it', async () => {
  const { post, server } = await openComments();
  server.routes[`GET /posts/${post.id}/comments`] = () => new Promise(() => {});

  await send('That sky!');

  expect(screen.getByText('That sky!')).toBeVisible();
});

test('a comment whose answer was lost goes again under the same client id', async () => {
  const { addComment } = await openComments();
  addComment.mockReturnValueOnce(aRefusal('internal_error'));
  await send('That sky!');

  await wait(3000);

  expect(addComment).toHaveBeenCalledTimes(2);
  expect(clientIdsOf(addComment).size).toBe(1);
});

test('the same words can be said twice', async () => {
  const { addComment } = await openComments();

  await send('wow');
  await send('wow');

  expect(clientIdsOf(addComment).size).toBe(2);
});

test('a comment written offline shows as waiting', async () => {
  const { server } = await openComments();
  server.goDown();

  await send('That sky!');

  expect(screen.getByText('That sky!')).toBeVisible();
  expect(screen.getByText('Waiting to send')).toBeVisible();
});

test('a waiting comment that is deleted is never sent', async () => {
  const { server, addComment } = await openComments();
  server.goDown();
  await send('Regret');

  await deleteOwnComment();
  server.comeBack();
  await wait();

  expect(addComment).not.toHaveBeenCalled();
});

test('a deleted comment stays out of the thread when its answer comes late', async () => {
  const { post, server, addComment } = await openComments();
  const stored = aComment(post, ME, { body: 'Regret' });
  addComment.mockImplementation(() => new Promise(resolve => setTimeout(resolve, 5000, stored)));
  server.routes['PUT /withdrawals/*'] = {};
  await send('Regret');
  await deleteOwnComment();
  server.routes[`GET /posts/${post.id}/comments`] = () => new Promise(() => {});

  await wait(5000);

  expect(screen.queryByText('Regret')).toBeNull();
});

test("the post's author may delete anyone's comment", async () => {
  await openComments(ME);

  await tap("Chitra's comment");

  expect(screen.getByText('Delete')).toBeVisible();
});

test('another reader may only report it', async () => {
  await openComments();

  await tap("Chitra's comment");

  expect(screen.getByText('Report')).toBeVisible();
  expect(screen.queryByText('Delete')).toBeNull();
});

test('the comments go when their post does', async () => {
  const { post, server } = await openComments();
  server.routes[`GET /posts/${post.id}`] = aRefusal('not_found');

  server.socket.push('post.changed', { id: post.id });
  await wait();

  expect(screen.getByText('This post is unavailable')).toBeVisible();
});
