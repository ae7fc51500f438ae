import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { anAttachment, BILAL } from '@test/builders';
import { hold, openGroup } from '@test/chats';
import { aTouch, fillIn, renderAlone, tap, wait } from '@test/render';
import { aServer } from '@test/server';

import { ShareScreen } from './ShareScreen';

async function startForwarding() {
  const batches = [];
  const shown = await openGroup((chat, server) => {
    for (const number of range(5))
      batches.push(
        server.addChat([BILAL], { kind: 'group', title: `Batch ${number}`, revision: 1 }),
      );

    return chat.write(BILAL, 'notes', { attachment: anAttachment() });
  });
  await hold('notes');
  await tap('Forward');

  return { ...shown, batches };
}

async function pickFive() {
  for (const number of range(5)) await tap(new RegExp(`Batch ${number}`), 'checkbox');
}

async function forwardOffline() {
  const shown = await startForwarding();
  shown.server.goDown();
  await tap(/Goa Plan/, 'checkbox');
  await tap('Send to 1 chat');

  return shown;
}

function showPickerWith(group) {
  const server = aServer();
  server.addChat([BILAL], { kind: 'group', title: 'Goa Plan', ...group });

  return renderAlone(ShareScreen, { server, params: { body: 'notes' } });
}

test.each([
  ['plan goa', 'Goa Plan'],
  ['जरूरी', 'ज़रूरी बातें'],
])('"%s" finds the group %s, as it does in the list of chats', async (typed, title) => {
  await showPickerWith({ title });

  await fillIn('Search friends and groups', typed);

  expect(screen.getByText(title)).toBeVisible();
});

test('a group shows its photo', async () => {
  const photo = anAttachment();

  const { device } = await showPickerWith({ avatar_url: photo.url });

  expect(device.files.download.mock.calls).toMatchObject([[{ id: photo.id }]]);
});

test('a phone that goes offline before it has shown its friends still offers chats', async () => {
  const { server } = await openGroup(chat => chat.write(BILAL, 'notes'));
  server.goDown();

  await hold('notes');
  await tap('Forward');

  expect(screen.getByRole('checkbox', { name: /Goa Plan/ })).toBeOnTheScreen();
});

test('a sixth chat cannot be picked', async () => {
  await startForwarding();
  await pickFive();

  await tap(/Goa Plan/, 'checkbox');

  expect(screen.getByText('Pick up to 5 chats.')).toBeOnTheScreen();
});

test('a message and its file go to each chat that is picked', async () => {
  const { batches, message } = await startForwarding();

  await pickFive();
  await tap('Send to 5 chats');

  const copy = { body: 'notes', attachment: message.attachment, forwarded: true };
  expect(batches.flatMap(batch => batch.messages)).toMatchObject(Array(5).fill(copy));
});

test('a double tap forwards once', async () => {
  const { server } = await startForwarding();
  await tap(/Goa Plan/, 'checkbox');

  const send = screen.getByText('Send to 1 chat');
  for (const event of ['pressIn', 'press', 'pressIn', 'press']) fireEvent(send, event, aTouch());
  await wait();

  expect(server.socket.sent('message.forward')).toHaveLength(1);
});

test('a forward made offline shows as forwarded', async () => {
  await forwardOffline();

  expect(screen.getByText('Forwarded')).toBeVisible();
});

test('a forward made offline is sent on reconnect', async () => {
  const { server, chat } = await forwardOffline();

  await act(async () => server.comeBack());
  await wait();

  expect(chat.messages).toHaveLength(2);
});

test('a forward made offline says that it is waiting', async () => {
  await forwardOffline();

  expect(screen.getByText(/will go once you're online/)).toBeVisible();
});
