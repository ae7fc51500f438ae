import { screen } from '@testing-library/react-native';
import { pull, range } from 'es-toolkit';

import { anAttachment } from '@test/builders';
import { aLocalPhoto } from '@test/device/media';
import { aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderSignedIn, tap } from '@test/render';
import { aRefusal } from '@test/server';

function aPostOf({ text, media_ids, client_id }) {
  return aPost({ text, client_id, media: media_ids.map(id => anAttachment({ id })) });
}

/** The server keeps its posts in the list that this returns, and its first answer is lost. */
function loseFirstAnswer({ routes, received }) {
  const posts = [];

  routes['POST /posts'] = draft => {
    const post = posts.find(one => one.client_id === draft.client_id) ?? aPostOf(draft);
    if (!posts.includes(post)) posts.push(post);
    routes[`DELETE /posts/${post.id}`] = () => pull(posts, [post]);

    return received('POST /posts').length === 1 ? aRefusal('internal_error') : post;
  };

  return posts;
}

async function aDraftWith(photoCount, answers = {}) {
  const { server, device } = await renderSignedIn({
    server: aServerWithPosts([], {
      'POST /media': () => anAttachment(),
      'POST /posts': aPostOf,
      ...answers,
    }),
  });
  device.pickers.gallery.mockResolvedValue(
    range(photoCount).map(index => aLocalPhoto({ uri: `picked://${index}.jpg` })),
  );

  await tap('Moments', 'tab');
  await tap('New Moment');
  await fillIn("What's happening?", 'Chai time');
  await tap('Add photos');
  await tap('Gallery');

  return server;
}

test('an eleventh photo is refused, and the other ten stay', async () => {
  await aDraftWith(11);

  expect(screen.getByText('A Moment holds up to 10 photos.')).toBeVisible();
  expect(screen.getByText('Photos · 10 of 10')).toBeVisible();
});

test('a file that is not a photo is pointed out, and the draft stays', async () => {
  await aDraftWith(1, { 'POST /media': anAttachment({ kind: 'file' }) });

  await tap('Post');

  expect(screen.getByText("Can't use this")).toBeVisible();
  expect(screen.getByDisplayValue('Chai time')).toBeVisible();
});

test('Retry after a failed upload sends only what is missing', async () => {
  const [first, second] = [anAttachment(), anAttachment()];
  const uploads = [first, aRefusal('internal_error'), second];
  const server = await aDraftWith(2, { 'POST /media': () => uploads.shift() });
  await tap('Post');

  await tap('Retry');

  expect(server.received('POST /posts')).toMatchObject([
    { text: 'Chai time', media_ids: [first.id, second.id] },
  ]);
});

test('Retry after a lost answer makes no second post', async () => {
  const posts = loseFirstAnswer(await aDraftWith(1));
  await tap('Post');
  const [first] = posts;

  await tap('Retry');

  expect(posts).toEqual([first]);
});

test('a draft that is changed after a lost answer replaces the first post', async () => {
  const posts = loseFirstAnswer(await aDraftWith(1));
  await tap('Post');

  await fillIn("What's happening?", 'Coffee time');
  await tap('Retry');

  expect(posts).toMatchObject([{ text: 'Coffee time' }]);
});

test('posting closes the composer', async () => {
  await aDraftWith(1);

  await tap('Post');

  expect(screen.queryByDisplayValue('Chai time')).toBeNull();
});

test('leaving a draft asks first', async () => {
  await aDraftWith(1);

  await tap('Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});
