import { fireEvent, screen } from '@testing-library/react-native';

import { anAttachment, BILAL } from '@test/builders';
import { openGroup } from '@test/chats';
import { aLocalPhoto } from '@test/device/media';
import { tap, wait } from '@test/render';
import { aList } from '@test/server';

const PICTURE = anAttachment();

async function openTray() {
  const routes = { 'GET /stickers': aList([PICTURE]), 'POST /media': PICTURE };
  const app = await openGroup(chat => chat.write(BILAL, 'chai?'), routes);
  await tap('Stickers');

  return app;
}

test('a sticker shows at once, also offline', async () => {
  const { server } = await openTray();
  server.goDown();

  await tap('☕ Sticker');

  expect(screen.getByRole('img', { name: '☕ Sticker' })).toBeVisible();
});

test('a picture from the gallery goes as a sticker', async () => {
  const { server, device } = await openTray();
  device.pickers.gallery.mockResolvedValue([aLocalPhoto()]);

  await tap('Send a picture as a sticker');

  expect(server.socket.sent('message.send')).toMatchObject([
    { card: { kind: 'sticker' }, attachment_id: PICTURE.id },
  ]);
});

test("one of the member's own stickers goes again without an upload", async () => {
  const { server } = await openTray();

  await tap('Your sticker 1');

  expect(server.socket.sent('message.send')).toMatchObject([{ attachment_id: PICTURE.id }]);
  expect(server.received('POST /media')).toEqual([]);
});

test('a forwarded picture shows while it waits', async () => {
  const fields = { card: { kind: 'sticker' }, attachment: PICTURE };
  const { server } = await openGroup(chat => chat.write(BILAL, null, fields));
  server.goDown();
  fireEvent(screen.getByRole('img', { name: 'Sticker' }), 'longPress');
  await wait();

  await tap('Forward');
  await tap(/Goa Plan/, 'checkbox');
  await tap('Send to 1 chat');

  const [, waiting] = screen.getAllByRole('img', { name: 'Sticker' });
  expect(waiting).not.toBeEmptyElement();
});

test('a sticker that only a newer app has shows as its emoji', async () => {
  await openGroup(chat => chat.write(BILAL, null, { card: { kind: 'sticker', emoji: '🦚' } }));

  expect(screen.getByText('🦚')).toBeVisible();
});
