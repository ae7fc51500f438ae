import { randomUUID } from 'node:crypto';

import { screen, within } from '@testing-library/react-native';

import { aPerson, BILAL, ME } from '@test/builders';
import { aPost, aServerWithPosts } from '@test/posts';
import { renderAlone, renderSignedIn, tap, wait } from '@test/render';
import { aList } from '@test/server';

import { ActivityScreen } from './ActivityScreen';

const post = aPost({ author: ME });

function anActivity(kind, fields = {}) {
  const created_at = new Date().toISOString();

  return {
    id: randomUUID(),
    kind,
    profile: BILAL,
    post_id: post.id,
    post,
    comment: null,
    is_seen: false,
    created_at,
    ...fields,
  };
}

function aServerWith(activity) {
  return aServerWithPosts([], {
    'GET /activity': () => aList(activity),
    'GET /activity/unseen': () => ({ count: activity.filter(one => !one.is_seen).length }),
    'PUT /activity/seen': () => activity.forEach(one => (one.is_seen = true)),
  });
}

const badge = () => within(screen.getByRole('tab', { name: /Moments/ })).queryByText(/^\d+$/);

test('a like puts a badge on Moments as it happens', async () => {
  const activity = [];
  const { server } = await renderSignedIn({ server: aServerWith(activity) });

  activity.push(anActivity('like'));
  server.socket.push('activity.changed', {});
  await wait();

  expect(badge()).toHaveTextContent('1');
});

test('reading the list clears the badge', async () => {
  await renderSignedIn({ server: aServerWith([anActivity('like')]) });

  await tap(/Moments/, 'tab');
  await tap('Activity');
  await tap('Back');

  expect(badge()).toBeNull();
});

test('what was new stays marked while the list is open', async () => {
  const { server } = await renderAlone(ActivityScreen, {
    server: aServerWith([anActivity('like')]),
  });

  server.socket.push('activity.changed', {});
  await wait();

  expect(screen.getByText('New · Just now')).toBeVisible();
});

test('the likes of one post share a row', async () => {
  const likes = [BILAL, aPerson('Chitra'), aPerson('Dev')].map(profile =>
    anActivity('like', { profile }),
  );

  await renderAlone(ActivityScreen, { server: aServerWith(likes) });

  expect(screen.getByText('Bilal Khan and 2 others liked your Moment')).toBeVisible();
});

test.each([
  ['like', 'Moment', {}],
  ['mention', 'Comments', { comment: { body: 'Look', mentions: [] } }],
  ['friend', 'MemberProfile', { post: null, post_id: null }],
])('a %s opens %s', async (kind, name, fields) => {
  const { navigations } = await renderAlone(ActivityScreen, {
    server: aServerWith([anActivity(kind, fields)]),
  });

  await tap(/Bilal Khan/);

  expect(navigations).toMatchObject([{ name }]);
});
