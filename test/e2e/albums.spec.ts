import sharp from 'sharp';

import { drawScene } from '../../backend/dev/sample/scenes';
import { twoFriends } from './support/api';
import { expect, test } from './support/fixtures';
import { pickWith } from './support/posts';
import { openTab, shown, startChatWith, tap } from './support/steps';

async function aCameraPhoto(scene, number) {
  const buffer = await drawScene(scene, 2400, 1800)
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();

  // A drawing compresses far better than a photo, and a small file would go as it is.
  return {
    name: `${number}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([buffer], 2_000_000),
  };
}

test('photos sent offline arrive smaller, as one album that is swiped and saved', async ({
  phoneOf,
}) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  const photos = await Promise.all(
    ['sunrise', 'beach', 'skyline', 'sunrise', 'beach'].map(aCameraPhoto),
  );
  await startChatWith(ashaPhone, bilal);
  await tap(ashaPhone, 'Attach');
  await ashaPhone.context().setOffline(true);
  await pickWith(ashaPhone, 'Gallery', photos);
  await tap(ashaPhone, 'Send');
  await expect(shown(ashaPhone, 'Uploading · 5 to go')).toBeVisible();

  await ashaPhone.context().setOffline(false);
  await openTab(bilalPhone, 'Chats');
  await tap(bilalPhone, /Asha Rao/);
  await tap(bilalPhone, 'Photo, 2 of 5');
  await bilalPhone.getByRole('img', { name: '1.jpg' }).hover();
  await bilalPhone.mouse.down();
  await bilalPhone.mouse.move(20, 420, { steps: 6 });
  await bilalPhone.mouse.up();
  await expect(shown(bilalPhone, '3 / 5')).toBeVisible();

  const saving = bilalPhone.waitForEvent('download');
  await tap(bilalPhone, 'Save to gallery');
  await tap(bilalPhone, 'Save this one');
  expect((await sharp(await (await saving).path()).metadata()).width).toBeCloseTo(1633, -1);
});
