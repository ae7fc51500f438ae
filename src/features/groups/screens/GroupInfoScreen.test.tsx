import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { aFriendship, anAttachment, aPerson, BILAL, ME } from '@test/builders';
import { CHITRA, openGroup } from '@test/chats';
import { aLocalPhoto } from '@test/device/media';
import { fillIn, tap, wait } from '@test/render';
import { aList } from '@test/server';

const DEV = aPerson('Dev Patel');

async function openInfoAs(role, routesFor = () => ({})) {
  const { server, device, chat } = await openGroup(
    ({ id, conversation }, { routes }) => {
      conversation.members[0].role = role;
      Object.assign(routes, routesFor(`/conversations/${id}`, id));
    },
    { 'GET /friendships': aList([aFriendship(DEV)]) },
  );
  await tap(/3 members/);

  return { server, device, path: `/conversations/${chat.id}` };
}

async function savePhoto(button, choice) {
  await tap('Edit group');
  await tap(button);
  await tap(choice);
  await wait();
  await tap('Save');
}

test('an admin renames the group', async () => {
  const { server, path } = await openInfoAs('admin');

  await tap('Edit group');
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

  expect(screen.queryByRole('button', { name: /Edit group|Add people|Invite/ })).toBeNull();
});

test('leaving leads back to the list of chats', async () => {
  const { server, path } = await openInfoAs('member');
  server.routes[`DELETE ${path}/members/${ME.id}`] = {};

  await tap('Leave group');
  await tap('Leave group');
  await wait();

  expect(screen.getByLabelText('Search chats and messages')).toBeVisible();
});

test('a slow answer to leaving does not close what the member has opened since', async () => {
  const { server, path } = await openInfoAs('member');
  server.routes[`DELETE ${path}/members/${ME.id}`] = () => delay(5000);
  await tap('Leave group');
  await tap('Leave group');

  await tap(/Bilal Khan/);
  await wait(5000);

  expect(screen.queryByLabelText('Search chats and messages')).toBeNull();
});

async function addPhotoOffline() {
  const { server, device, path } = await openInfoAs('admin', group => ({
    'POST /media': anAttachment(),
    [`PATCH ${group}`]: {},
  }));
  device.pickers.gallery.mockResolvedValue([aLocalPhoto()]);
  server.goDown();
  await savePhoto('Add a photo', /gallery/i);

  return { server, path };
}

test('a photo that is removed before its upload does not come back', async () => {
  const { server, path } = await addPhotoOffline();

  await savePhoto('Change photo', 'Remove photo');
  server.comeBack();
  await wait();

  expect(server.received(`PATCH ${path}`)).toEqual([{ avatar_id: null }]);
});

test('a photo that is replaced before its upload is never sent', async () => {
  const { server, path } = await addPhotoOffline();

  await savePhoto('Change photo', /gallery/i);
  server.comeBack();
  await wait();

  expect(server.received(`PATCH ${path}`)).toHaveLength(1);
});

test('a description that is saved offline shows at once, and goes later', async () => {
  const { server, path } = await openInfoAs('admin');
  server.goDown();

  await tap('Edit group');
  await fillIn('Description', 'Second floor');
  await tap('Save');
  expect(screen.getByText('Second floor')).toBeVisible();
  server.comeBack();
  await wait();

  expect(server.received(`PATCH ${path}`)).toEqual([{ description: 'Second floor' }]);
});

test('an admin makes a link and shares it', async () => {
  const code = 'a'.repeat(22);
  const { device } = await openInfoAs('admin', path => ({
    [`POST ${path}/invite`]: { code, url: '', needs_approval: false },
  }));

  await tap(/Invite with a link/);
  await tap('Make a link');
  await tap('Share link');

  expect(device.links.shareText).toHaveBeenCalledWith(
    `Join “Goa Plan” on Tapri: https://tapri.test/join/${code}`,
  );
});

test('an admin lets in someone who asked', async () => {
  const { server, path } = await openInfoAs('admin', group => ({
    [`GET ${group}/join-requests`]: aList([DEV]),
  }));

  await tap('Let in');

  expect(server.received(`PUT ${path}/members/${DEV.id}`)).toHaveLength(1);
});

test('one tap, also offline, asks each stranger in the group to be friends', async () => {
  const { server } = await openInfoAs('member', () => ({ 'POST /friendships': {} }));
  server.goDown();

  await tap(/Add everyone as a friend/);
  server.comeBack();
  await wait();

  expect(server.received('POST /friendships')).toEqual([
    { profile_id: BILAL.id },
    { profile_id: CHITRA.id },
  ]);
});

test('someone who owes money is told before they leave', async () => {
  await openInfoAs('member', (_path, conversation_id) => ({
    'GET /balances': aList([{ conversation_id, paise: -135_000 }]),
  }));

  await tap('Leave group');

  expect(screen.getByText(/You owe ₹1,350\. That stays on the group's books/)).toBeOnTheScreen();
});
