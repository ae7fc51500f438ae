import { screen } from '@testing-library/react-native';

import { aPerson, BILAL, ME } from '@test/builders';
import { aComment, aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderScreen, tap, wait } from '@test/render';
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
  const server = aServerWithPosts([post], { [`GET /posts/${post.id}/comments`]: comments });

  await renderScreen(LiveComments, { params: { postId: post.id }, server });
  await wait();
  return { post, server };
}

test('a comment that could not be sent stays in the box', async () => {
  const { server } = await openComments();
  server.goDown();

  await fillIn('Add a comment', 'That sky!');
  await tap('Send');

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
