import { screen } from '@testing-library/react-native';

import { aFriendship, aPerson, BILAL } from '@test/builders';
import { fillIn, quickTap, renderAlone, tap } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';

import { FriendsScreen } from './FriendsScreen';

async function addBilal(answer) {
  const server = aServer({ 'GET /profiles': aList([BILAL]), 'POST /friendships': answer });

  await renderAlone(FriendsScreen, { server });
  await fillIn('Search by name or handle', 'bil');
  await tap('Add friend');
}

test('a request shows as sent before the server answers', async () => {
  await addBilal(() => new Promise(() => {}));

  expect(screen.getByText('Withdraw')).toBeVisible();
});

test('a refused request rolls back with a toast', async () => {
  await addBilal(aRefusal('member_unavailable'));

  expect(screen.getByRole('button', { name: 'Add friend' })).toBeVisible();
  expect(screen.getByText("This person isn't available.")).toBeVisible();
});

test('a search that matches nobody says what to do', async () => {
  await renderAlone(FriendsScreen, { server: aServer({ 'GET /profiles': aList() }) });

  await fillIn('Search by name or handle', 'nobody');

  expect(screen.getByText(/Check the spelling/)).toBeVisible();
});

test('a waiting request can be declined', async () => {
  const request = aFriendship(BILAL, 'pending');
  const server = aServer({ 'GET /friendships': aList([request]) });
  await renderAlone(FriendsScreen, { server });

  await tap('Requests · 1', 'radio');
  await tap('Decline');

  expect(server.received(`DELETE /friendships/${request.id}`)).toHaveLength(1);
});

test('a double tap on Accept does not accept the next person too', async () => {
  const requests = [BILAL, aPerson('Chitra Nair')].map(person => aFriendship(person, 'pending'));
  const server = aServer({
    'GET /friendships': aList(requests),
    [`POST /friendships/${requests[1].id}/accept`]: () => new Promise(() => {}),
  });
  await renderAlone(FriendsScreen, { server, params: { list: 'received' } });

  await quickTap('Accept');
  await quickTap('Accept');

  expect(screen.getByText('Bilal Khan')).toBeVisible();
});

test('a friend is found by any word of their name, also offline', async () => {
  const server = aServer({ 'GET /friendships': aList([aFriendship(BILAL)]) });
  await renderAlone(FriendsScreen, { server });
  server.goDown();

  await fillIn('Search by name or handle', 'KHA');

  expect(screen.getByText('Bilal Khan')).toBeVisible();
});

test('someone from a shared group can be added from the suggestions', async () => {
  const server = aServer({ 'GET /friend-suggestions': aList([BILAL]) });
  await renderAlone(FriendsScreen, { server });

  await tap('Suggested', 'radio');
  await tap('Add friend');

  expect(server.received('POST /friendships')).toEqual([{ profile_id: BILAL.id }]);
});
