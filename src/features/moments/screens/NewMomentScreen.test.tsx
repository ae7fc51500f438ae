import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { anAttachment } from '@test/builders';
import { aLocalPhoto } from '@test/device/media';
import { aPost, aServerWithPosts } from '@test/posts';
import { fillIn, renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aRefusal } from '@test/server';

function aPostOf({ text, media_ids, client_id }) {
  return aPost({ text, client_id, media: media_ids.map(id => anAttachment({ id })) });
}

/** The server keeps its posts in the list that this returns, and its first answer is lost. */
function loseFirstAnswer(server) {
  const posts = [];

  server.routes['POST /posts'] = draft => {
    const sent = posts.find(post => post.client_id === draft.client_id);
    if (sent) return sent;

    posts.push(aPostOf(draft));
    server.goDown();
    return aRefusal('internal_error');
  };
  server.routes['PATCH /posts/*'] = changes => Object.assign(posts[0], changes);
  server.routes['PUT /withdrawals/*'] = () => void posts.pop();

  return posts;
}

async function reconnect(server) {
  server.comeBack();
  await wait();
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

  return { server, device };
}

test('an eleventh photo is refused, and the other ten stay', async () => {
  await aDraftWith(11);

  expect(screen.getByText('A Moment holds up to 10 photos.')).toBeVisible();
  expect(screen.getByText('Photos · 10 of 10')).toBeVisible();
});

test('a post that is refused stays in the feed with the reason', async () => {
  await aDraftWith(1, { 'POST /posts': aRefusal('not_a_photo') });

  await tap('Post');

  expect(screen.getByText("That file isn't a photo we can use.")).toBeVisible();
  expect(screen.getByText('Chai time')).toBeVisible();
});

test('a Moment posted offline is posted once after a restart', async () => {
  const { server, device } = await aDraftWith(1);
  server.goDown();
  await tap('Post');
  screen.unmount();

  await renderApp({ server, device });
  await reconnect(server);

  expect(server.received('POST /posts')).toMatchObject([{ text: 'Chai time' }]);
});

test('the next try after a failed upload sends only what is missing', async () => {
  const [first, second] = [anAttachment(), anAttachment()];
  const uploads = [first, aRefusal('internal_error'), second];
  const { server } = await aDraftWith(2, { 'POST /media': () => uploads.shift() });
  await tap('Post');

  await wait(2000);

  expect(server.received('POST /posts')).toMatchObject([
    { text: 'Chai time', media_ids: [first.id, second.id] },
  ]);
});

test('a lost answer makes no second post', async () => {
  const { server } = await aDraftWith(1);
  const posts = loseFirstAnswer(server);
  await tap('Post');

  await reconnect(server);

  expect([posts.length, screen.getAllByText('Chai time').length]).toEqual([1, 1]);
});

test('a post that is cancelled after a lost answer is taken down', async () => {
  const { server } = await aDraftWith(1);
  const posts = loseFirstAnswer(server);
  await tap('Post');

  await tap('Cancel');
  await tap('Discard');
  await reconnect(server);

  expect(posts).toEqual([]);
});

test('cancelling does not wait behind a slow post', async () => {
  const { server } = await aDraftWith(1, { 'POST /posts': () => new Promise(() => {}) });
  await tap('Post');

  await tap('Cancel');
  await tap('Discard');

  const [{ client_id }] = server.received('POST /posts');
  expect(server.received(`PUT /withdrawals/${client_id}`)).toHaveLength(1);
});

test('a cancelled post stays out of the feed when its answer comes late', async () => {
  const answerLate = draft => new Promise(resolve => setTimeout(resolve, 5000, aPostOf(draft)));
  await aDraftWith(1, { 'POST /posts': answerLate, 'PUT /withdrawals/*': {} });
  await tap('Post');

  await tap('Cancel');
  await tap('Discard');
  await wait(5000);

  expect(screen.getByText('No Moments yet')).toBeVisible();
});

test('a typo that is fixed after a lost answer edits the same post', async () => {
  const { server } = await aDraftWith(1);
  const posts = loseFirstAnswer(server);
  await tap('Post');
  const [{ id }] = posts;

  await tap('Edit');
  await fillIn('Text', 'Coffee time');
  await tap('Save');
  await reconnect(server);

  expect(posts).toMatchObject([{ id, text: 'Coffee time' }]);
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
