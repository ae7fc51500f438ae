import { aFriendship, BILAL } from '@test/builders';
import { renderScreen, tap } from '@test/render';
import { aList, aServer } from '@test/server';

import { MemberProfileScreen } from './MemberProfileScreen';

const friendship = aFriendship(BILAL);

function showFriend() {
  const server = aServer({
    [`GET /profiles/${BILAL.id}`]: BILAL,
    'GET /friendships': aList([friendship]),
  });

  return renderScreen(MemberProfileScreen, { server, params: { profileId: BILAL.id } });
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
