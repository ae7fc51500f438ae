import { screen } from '@testing-library/react-native';

import { anAttachment, BILAL } from '@test/builders';
import { openGroup } from '@test/chats';
import { aLocalPhoto } from '@test/device/media';
import { tap } from '@test/render';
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

test('a sticker that only a newer app has shows as its emoji', async () => {
  await openGroup(chat => chat.write(BILAL, null, { card: { kind: 'sticker', emoji: '🦚' } }));

  expect(screen.getByText('🦚')).toBeVisible();
});
