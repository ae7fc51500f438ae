import { screen } from '@testing-library/react-native';

import { aFriendship, BILAL } from '@test/builders';
import { renderAlone, renderSignedIn, tap } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';

import { MemberProfileScreen } from './MemberProfileScreen';

const friendship = aFriendship(BILAL);

function showFriend() {
  const server = aServer({
    [`GET /profiles/${BILAL.id}`]: BILAL,
    'GET /friendships': aList([friendship]),
  });

  return renderAlone(MemberProfileScreen, { server, params: { profileId: BILAL.id } });
}

describe.each([
  ['Block', `PUT /blocks/${BILAL.id}`],
  ['Unfriend', `DELETE /friendships/${friendship.id}`],
])('%s', (action, route) => {
  test('happens once it is confirmed', async () => {
    const { server } = await showFriend();

    await tap(action);
    await tap(action);

    expect(server.received(route)).toHaveLength(1);
  });

  test('can be cancelled', async () => {
    const { server } = await showFriend();

    await tap(action);
    await tap('Cancel');

    expect(server.received(route)).toEqual([]);
  });
});

describe('opened from the list of friends, a profile', () => {
  async function showFriends() {
    const server = aServer({ 'GET /friendships': aList([friendship]) });
    await renderSignedIn({ server });
    await tap(/Chats/, 'tab');
    await tap('Friends');

    return server;
  }

  test('shows offline', async () => {
    const server = await showFriends();
    server.goDown();

    await tap(/Bilal Khan/);

    expect(screen.getByRole('heading', { name: 'Bilal Khan' })).toBeVisible();
  });

  test('is hidden once its account has gone', async () => {
    const server = await showFriends();
    server.routes[`GET /profiles/${BILAL.id}`] = aRefusal('not_found');

    await tap(/Bilal Khan/);

    expect(screen.queryByRole('heading', { name: 'Bilal Khan' })).toBeNull();
  });
});
