import { screen } from '@testing-library/react-native';

import { aFriendship, BILAL } from '@test/builders';
import { fillIn, renderScreen, tap } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';

import { FriendsScreen } from './FriendsScreen';

async function addBilal(answer) {
  const server = aServer({ 'GET /profiles': aList([BILAL]), 'POST /friendships': answer });

  await renderScreen(FriendsScreen, { server });
  await fillIn('Search by handle', 'bil');
  await tap('Add friend');
}

test('a request shows as sent before the server answers', async () => {
  await addBilal(() => new Promise(() => {}));

  expect(screen.getByText('Cancel request')).toBeVisible();
});

test('a refused request rolls back with a toast', async () => {
  await addBilal(aRefusal('member_unavailable'));

  expect(screen.getByRole('button', { name: 'Add friend' })).toBeVisible();
  expect(screen.getByText("This person isn't available.")).toBeVisible();
});

test('a search that matches nobody says what to do', async () => {
  await renderScreen(FriendsScreen, { server: aServer({ 'GET /profiles': aList() }) });

  await fillIn('Search by handle', 'nobody');

  expect(screen.getByText(/Check the spelling/)).toBeVisible();
});

test('a waiting request can be declined', async () => {
  const request = aFriendship(BILAL, 'pending');
  const server = aServer({ 'GET /friendships': aList([request]) });
  await renderScreen(FriendsScreen, { server });

  await tap('Requests · 1', 'radio');
  await tap('Decline');

  expect(server.received(`DELETE /friendships/${request.id}`)).toHaveLength(1);
});
