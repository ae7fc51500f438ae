import { screen } from '@testing-library/react-native';

import { aFriendship, BILAL, ME } from '@test/builders';
import { aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderSignedIn, tap, wait } from '@test/render';
import { aList } from '@test/server';

async function write(words) {
  const server = aServerWithPosts([], {
    'GET /friendships': aList([aFriendship(BILAL)]),
    'PUT /close-friends/*': {},
    'POST /posts': draft => aPost({ ...draft, author: ME, media: [] }),
  });
  const app = await renderSignedIn({ server });
  await tap('Moments', 'tab');
  await tap('New Update');
  await tap('Text on a colour');
  await wait();
  await fillIn('Type something', words);

  return app;
}

test('words on a colour are posted without a file', async () => {
  const { server } = await write('Exams over');

  await tap('Change the colour');
  await tap('Done');
  await tap('Post');

  expect(server.received('POST /posts')).toMatchObject([
    {
      kind: 'update',
      media_ids: [],
      canvas: { backdrop: 'rose', pieces: [{ text: 'Exams over' }] },
    },
  ]);
});

test('an emoji goes below the words', async () => {
  const { server } = await write('Exams over');

  await tap('Add an emoji');
  await tap('🎉');
  await tap('Done');
  await tap('Post');

  const [words, emoji] = server.received('POST /posts')[0].canvas.pieces;
  expect(emoji.y).toBeGreaterThan(words.y);
});

test('blank words cannot be posted', async () => {
  await write('   ');

  await tap('Done');

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('closing asks before it drops the words', async () => {
  await write('Exams over');

  await tap('Close');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeVisible();
});

test('a list that is made offline reaches the server before the Update for it', async () => {
  const { server } = await write('Only you lot');
  await tap('Done');
  await tap('Close friends', 'radio');
  server.goDown();

  await tap(/Bilal Khan/, 'checkbox');
  await tap('Back');
  await tap('Post');
  server.comeBack();
  await wait(3000);

  expect(
    server.requests.filter(({ route }) => /^PUT .close|^POST .posts/.test(route)),
  ).toMatchObject([
    { route: `PUT /close-friends/${BILAL.id}` },
    { input: { audience: 'close_friends' } },
  ]);
});
