import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { aFriendship, BILAL } from '@test/builders';
import { fillIn, renderSignedIn, tap, wait } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';

async function fillInGroup() {
  const server = aServer({ 'GET /friendships': aList([aFriendship(BILAL)]) });
  const create = jest.fn(
    ({ id, title }) => server.addChat(BILAL, { id, kind: 'group', title }).conversation,
  );
  server.routes['POST /conversations'] = create;

  await renderSignedIn({ server });
  await tap(/Chats/, 'tab');
  await tap('New chat');
  await tap('New group');
  await fillIn('Group name', 'Goa Plan');
  await tap(/Bilal/, 'checkbox');

  return { server, create };
}

test('a new group opens', async () => {
  await fillInGroup();

  await tap('Create with 1 friend');

  expect(screen.getByText('2 members')).toBeVisible();
});

test('a second try asks for the same group', async () => {
  const { server, create } = await fillInGroup();
  create.mockReturnValueOnce(aRefusal('internal_error'));

  await tap('Create with 1 friend');
  await tap('Create with 1 friend');

  const [first, second] = server.received('POST /conversations');
  expect(second.id).toMatch(first.id);
});

test.each([
  ['name', () => fillIn('Group name', 'Manali Plan')],
  ['friends', () => tap(/Bilal/, 'checkbox')],
])('a second try with a change of %s still asks for the first group', async (_what, change) => {
  const { server, create } = await fillInGroup();
  create.mockReturnValueOnce(aRefusal('internal_error'));
  await tap('Create with 1 friend');

  await change();
  await tap(/^Create/);

  const [first, second] = server.received('POST /conversations');
  expect(second.id).toBe(first.id);
});

test('the form stays if the new group cannot be fetched', async () => {
  const { server } = await fillInGroup();
  server.routes['POST /catch-up'] = aRefusal('internal_error');

  await tap('Create with 1 friend');

  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Goa Plan');
});

test('a slow answer opens nothing once the member has left', async () => {
  const { create } = await fillInGroup();
  create.mockImplementationOnce(fields => delay(5000).then(() => create(fields)));
  await tap('Create with 1 friend');

  await tap('Back');
  await wait(5000);

  expect(screen.getByRole('heading', { name: 'New chat' })).toBeVisible();
});

test('Back asks before it drops what was filled in', async () => {
  await fillInGroup();

  await tap('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a group that starts with nobody else leads to its link', async () => {
  await fillInGroup();

  await tap(/Bilal/, 'checkbox');
  await tap('Create, then invite with a link');

  expect(screen.getByRole('button', { name: 'Make a link' })).toBeVisible();
});
