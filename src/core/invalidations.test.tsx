import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@shared/services/apiError';
import { aFriendship, BILAL } from '@test/builders';
import { contentsOf } from '@test/device/storage';
import { aPost, aServerWithPosts } from '@test/posts';
import { renderSignedIn, tap, wait } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';
import { aCall, aParticipant } from '@test/server/calls';

async function hear(server, event) {
  act(() => server.socket.push(event, { profile_id: BILAL.id }));
  await wait();
}

describe('when a friend blocks the member', () => {
  async function withBilalsMoment() {
    const posts = [aPost()];
    const app = await renderSignedIn({ server: aServerWithPosts(posts) });
    await tap('Moments', 'tab');

    async function block() {
      app.device.files.download.mockRejectedValue(new ApiError('not_found'));
      posts.pop();
      await hear(app.server, 'friendship.changed');
    }

    return { ...app, posts, block };
  }

  test('their Moments leave the screen and the disk, also if the feed then fails', async () => {
    const { device, server, block } = await withBilalsMoment();
    server.routes['GET /posts'] = aRefusal('internal_error');

    await block();

    expect(screen.queryByText('Sunrise')).toBeNull();
    expect(await contentsOf(device.storage)).not.toContain('Sunrise');
    expect(await device.files.listDownloads()).toEqual([]);
  });

  test('their photo leaves the open viewer', async () => {
    const { block } = await withBilalsMoment();
    await tap('Photo 1 of 1');
    await wait();

    await block();

    expect(screen.getByText('This is no longer here')).toBeVisible();
  });

  test('their Moments return after an unblock', async () => {
    const { server, posts, block } = await withBilalsMoment();
    const [post] = posts;
    await block();

    posts.push(post);
    await hear(server, 'friendship.changed');

    expect(screen.getByText('Sunrise')).toBeVisible();
  });
});

test.each([
  ['Moments', [['Moments', 'tab']]],
  ['Calls', [[/Calls/, 'tab']]],
  ['Friends', [[/Chats/, 'tab'], ['Friends']]],
])("%s follows a friend's new name", async (_, steps) => {
  let bilal = BILAL;
  const server = aServer({
    'GET /friendships': () => aList([aFriendship(bilal)]),
    'GET /posts': ({ kind }) => aList(kind === 'moment' ? [aPost({ author: bilal })] : []),
    'GET /calls': () =>
      aList([aCall({ status: 'missed', participants: [aParticipant(bilal, 'left')] })]),
  });
  await renderSignedIn({ server });
  for (const step of steps) await tap(...step);

  bilal = { ...BILAL, display_name: 'Billu' };
  await hear(server, 'profile.changed');

  expect(screen.getByText('Billu')).toBeVisible();
});

describe("in a friend's open chat", () => {
  async function openChat() {
    const online_until = new Date(Date.now() + 60_000).toISOString();
    const server = aServer({
      'GET /presence': aList([{ profile_id: BILAL.id, last_seen: null, online_until }]),
      [`GET /profiles/${BILAL.id}`]: { ...BILAL, bio: '' },
    });
    server.addChat(BILAL).write(BILAL, 'chai?');

    await renderSignedIn({ server });
    await tap(/Chats/, 'tab');
    await tap(/Bilal Khan/);
    return server;
  }

  test('"online" goes when the friendship does', async () => {
    const server = await openChat();
    const online = screen.getByText('online');

    server.routes['GET /presence'] = aList();
    await hear(server, 'friendship.changed');

    expect(online).not.toBeOnTheScreen();
  });

  test('"online" goes when the server is lost', async () => {
    const server = await openChat();
    const online = screen.getByText('online');

    server.goDown();
    await wait(10_000);

    expect(online).not.toBeOnTheScreen();
  });

  test('their profile says that it is gone when they delete the account', async () => {
    const server = await openChat();
    await tap(/Bilal Khan/);

    server.routes[`GET /profiles/${BILAL.id}`] = aRefusal('not_found');
    await hear(server, 'profile.changed');

    expect(screen.getByText('This is no longer here')).toBeVisible();
  });
});
