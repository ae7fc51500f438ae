import { screen } from '@testing-library/react-native';

import { aFriendship, aPerson, BILAL, ME } from '@test/builders';
import { openGroup } from '@test/chats';
import { fillIn, tap, wait } from '@test/render';
import { aList } from '@test/server';

const DEV = aPerson('Dev Patel');

async function openInfoAs(role) {
  const { server, chat } = await openGroup(
    ({ conversation }) => (conversation.members[0].role = role),
    { 'GET /friendships': aList([aFriendship(DEV)]) },
  );
  await tap(/3 members/);

  return { server, path: `/conversations/${chat.id}` };
}

test('an admin renames the group', async () => {
  const { server, path } = await openInfoAs('admin');

  await tap('Rename');
  await fillIn('Group name', 'Gokarna');
  await tap('Save');

  expect(server.received(`PATCH ${path}`)).toEqual([{ title: 'Gokarna' }]);
});

test('an admin adds a friend', async () => {
  const { server, path } = await openInfoAs('admin');

  await tap('Add people');
  await tap(/Dev Patel/, 'checkbox');
  await tap('Add 1 friend');

  expect(server.received(`PUT ${path}/members/${DEV.id}`)).toHaveLength(1);
});

test('an admin removes a member after a question', async () => {
  const { server, path } = await openInfoAs('admin');

  await tap(/Bilal Khan/);
  await tap('Remove');
  await wait();
  await tap('Remove');

  expect(server.received(`DELETE ${path}/members/${BILAL.id}`)).toHaveLength(1);
});

test("a member is offered none of an admin's controls", async () => {
  await openInfoAs('member');

  expect(screen.queryByRole('button', { name: /Rename|Add people/ })).toBeNull();
});

test('leaving leads back to the list of chats', async () => {
  const { server, path } = await openInfoAs('member');
  server.routes[`DELETE ${path}/members/${ME.id}`] = {};

  await tap('Leave group');
  await tap('Leave group');
  await wait();

  expect(screen.getByLabelText('Search chats and messages')).toBeVisible();
});
