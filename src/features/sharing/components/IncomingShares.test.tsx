import { MAX_FILE_BYTES } from '@tapri/contract';
import { act, screen } from '@testing-library/react-native';

import { aFriendship, aPerson, BILAL } from '@test/builders';
import { aDevice } from '@test/device';
import { renderSignedIn, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

const CHITRA = aPerson('Chitra Nair');

function aSharedFile(fields = {}) {
  return {
    uri: 'content://drive/1',
    provider: 'drive',
    name: 'notes.pdf',
    mime: 'application/pdf',
    size: 2048,
    ...fields,
  };
}

/** Another app's share sheet starts Tapri. */
function launchWith(share) {
  const device = aDevice();
  const friends = [BILAL, CHITRA];
  const server = aServer({ 'GET /friendships': aList(friends.map(friend => aFriendship(friend))) });

  friends.forEach(friend => server.addChat(friend));
  device.shares.take.mockResolvedValueOnce(share && { text: null, files: [], ...share });
  return renderSignedIn({ device, server });
}

const waitingIn = app => app.account.store.getState().session.outbox.store.getState().entries;

test('a shared link goes to the chat that is picked', async () => {
  const { server } = await launchWith({ text: 'https://example.in/menu' });

  await tap(/Bilal Khan/, 'checkbox');
  await tap('Send to 1 chat');

  expect(server.socket.sent('message.send')).toMatchObject([{ body: 'https://example.in/menu' }]);
});

test('a share that comes while the app is running opens the picker', async () => {
  const { device } = await launchWith(null);
  device.shares.take.mockResolvedValueOnce({ text: null, files: [aSharedFile()] });

  act(() => device.lifecycle.setState({ isInFront: true }));
  await wait();

  expect(screen.getByText('notes.pdf')).toBeVisible();
});

test('offline, every chat gets every file, with the text on the first', async () => {
  const files = [aSharedFile(), aSharedFile({ name: 'lab.pdf' })];
  const { app, server } = await launchWith({ text: 'unit 3', files });
  server.goDown();

  await tap(/Bilal Khan/, 'checkbox');
  await tap(/Chitra Nair/, 'checkbox');
  await tap('Send to 2 chats');

  const oneChat = [
    ['notes.pdf', 'unit 3'],
    ['lab.pdf', undefined],
  ];
  expect(waitingIn(app).map(({ files, payload }) => [files[0].name, payload.content.body])).toEqual(
    [...oneChat, ...oneChat],
  );
});

test('shared photos go as one album', async () => {
  const photo = aSharedFile({ name: 'trek.jpg', mime: 'image/jpeg' });
  const { app, server } = await launchWith({ files: [photo, photo] });
  server.goDown();

  await tap(/Bilal Khan/, 'checkbox');
  await tap('Send to 1 chat');

  const [first, second] = waitingIn(app).map(({ files }) => files[0].album_id);
  expect([first, second]).toEqual([expect.any(String), first]);
});

describe('on a phone that fills up with the second file', () => {
  async function shareTwoFiles() {
    const { device } = await launchWith({ files: [aSharedFile(), aSharedFile()] });
    jest
      .spyOn(device.files, 'keep')
      .mockResolvedValueOnce({ uri: 'kept://first' })
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await tap(/Bilal Khan/, 'checkbox');
    await tap('Send to 1 chat');
    return device;
  }

  test('the copy of the first is erased', async () => {
    const { files } = await shareTwoFiles();

    expect(files.discard.mock.calls).toEqual([[{ uri: 'kept://first' }]]);
  });

  test('the member is told why', async () => {
    await shareTwoFiles();

    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  });
});

test.each([
  [
    'a path',
    { files: [aSharedFile({ uri: 'file://x/data/data/app.tapri/tapri' })] },
    /couldn't read/,
  ],
  [
    "Tapri's own provider",
    { files: [aSharedFile({ provider: 'app.tapri.fileprovider' })] },
    /couldn't read/,
  ],
  ['nothing', { text: ' ' }, /couldn't read/],
  [
    'a file over the limit',
    { files: [aSharedFile({ size: MAX_FILE_BYTES + 1 })] },
    'File too large',
  ],
  ['31 files', { files: Array(31).fill(aSharedFile()) }, 'Share up to 30 files at a time.'],
  ['a very long text', { text: 'a'.repeat(4097) }, /too long/],
])('a share of %s is refused, with the reason', async (_, share, reason) => {
  await launchWith(share);

  expect(screen.getByText(reason)).toBeVisible();
  expect(screen.queryByText('Send to a chat')).toBeNull();
});
