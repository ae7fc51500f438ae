import { screen } from '@testing-library/react-native';

import { aFriendship, BILAL, ME } from '@test/builders';
import { renderAlone, renderSignedIn, tap, wait } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';

import { MemberProfileScreen } from './MemberProfileScreen';

const friendship = aFriendship(BILAL);

function showFriend(fields = {}) {
  const server = aServer({
    [`GET /profiles/${BILAL.id}`]: { ...BILAL, ...fields },
    'GET /friendships': aList([friendship]),
  });

  return renderAlone(MemberProfileScreen, { server, params: { profileId: BILAL.id } });
}

test("a friend's profile leads with their bio, Message and Call, and not with Block", async () => {
  await showFriend({ bio: 'Chai first' });

  expect(screen.getByText('Chai first')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Message' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call' })).toBeVisible();
  expect(screen.queryByText('Block')).toBeNull();
});

test('a blocked member can still be reported', async () => {
  const server = aServer({ [`GET /profiles/${BILAL.id}`]: BILAL, 'GET /blocks': aList([BILAL]) });

  await renderAlone(MemberProfileScreen, { server, params: { profileId: BILAL.id } });
  await tap('Options');

  expect(screen.getByRole('button', { name: 'Report' })).toBeVisible();
  expect(screen.queryByText('Block')).toBeNull();
});

test('a member is reported from their profile', async () => {
  const server = aServer({ [`GET /profiles/${BILAL.id}`]: BILAL, 'POST /reports': {} });
  server.addChat(BILAL).write(BILAL, 'chai?');
  await renderSignedIn({ server });
  await tap(/Chats/, 'tab');
  await tap(/Bilal Khan/);
  await tap(/Bilal Khan/);

  await tap('Options');
  await tap('Report');
  await wait();
  await tap('Spam', 'radio');
  await tap('Send report');

  expect(server.received('POST /reports')).toMatchObject([
    { target_type: 'profile', target_id: BILAL.id },
  ]);
});

test("one's own profile has a QR code", async () => {
  await renderAlone(MemberProfileScreen, { params: { profileId: ME.id } });

  expect(screen.getByRole('img', { name: 'Your QR code' })).toBeVisible();
});

describe.each([
  ['Block', `PUT /blocks/${BILAL.id}`],
  ['Unfriend', `DELETE /friendships/${friendship.id}`],
])('%s', (action, route) => {
  test('happens once it is confirmed', async () => {
    const { server } = await showFriend();
    await tap('Options');

    await tap(action);
    await wait();
    await tap(action);

    expect(server.received(route)).toHaveLength(1);
  });

  test('can be cancelled', async () => {
    const { server } = await showFriend();
    await tap('Options');

    await tap(action);
    await wait();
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
