import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { aPerson, BILAL, ME } from '@test/builders';
import { aComment, aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderAlone, tap, wait } from '@test/render';
import { aList, aRefusal } from '@test/server';

import { useLivePosts } from '../hooks/useLivePosts';
import { CommentsScreen } from './CommentsScreen';

function LiveComments(props) {
  useLivePosts();

  return <CommentsScreen {...props} />;
}

async function openComments(author = BILAL) {
  const post = aPost({ author });
  const comments = aList([aComment(post, aPerson('Chitra'))]);
  const addComment = jest.fn(({ body }) => ({ ...aComment(post, ME), body }));
  const server = aServerWithPosts([post], {
    [`GET /posts/${post.id}/comments`]: comments,
    [`POST /posts/${post.id}/comments`]: addComment,
  });

  await renderAlone(LiveComments, { params: { postId: post.id }, server });
  await wait();
  return { post, server, addComment };
}

async function send(text) {
  await fillIn('Add a comment', text);
  await tap('Send');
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

test('sending again after a lost answer repeats the client id', async () => {
  const { addComment } = await openComments();
  addComment.mockReturnValueOnce(aRefusal('internal_error'));
  await send('That sky!');

  await tap('Send');

  expect(addComment).toHaveBeenCalledTimes(2);
  expect(clientIdsOf(addComment).size).toBe(1);
});

test('the same words can be said twice', async () => {
  const { addComment } = await openComments();

  await send('wow');
  await send('wow');

  expect(clientIdsOf(addComment).size).toBe(2);
});

test('what is typed while a comment is on its way stays in the box', async () => {
  const { post, addComment } = await openComments();
  addComment.mockImplementation(() => delay(5000).then(() => aComment(post, ME)));
  await send('Lovely');

  await fillIn('Add a comment', 'Lovely Where is');
  await wait(5000);

  expect(screen.getByDisplayValue('Where is')).toBeVisible();
});

test('a comment that could not be sent stays in the box', async () => {
  const { server } = await openComments();
  server.goDown();

  await send('That sky!');

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByDisplayValue('That sky!')).toBeVisible();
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
