import sharp from 'sharp';

import { aFriendOf, twoFriends } from './support/api';
import { expect, test } from './support/fixtures';
import { pickWith } from './support/posts';
import { openTab, press, shown, tap } from './support/steps';

async function startUpdate(phone) {
  await openTab(phone, 'Moments');
  await tap(phone, 'New Update');
}

async function writeUpdate(phone, words: string) {
  await startUpdate(phone);
  await tap(phone, 'Text on a colour');
  await phone.getByRole('textbox', { name: 'Type something' }).fill(words);
  await tap(phone, 'Done');
}

/** From 0 for black to 255 for white, at the picture's top left corner. */
async function firstGreyOf(picture: Buffer) {
  const [grey] = await sharp(picture).greyscale().raw().toBuffer();

  return grey;
}

test('a reply reaches an open thread, and the Activity of the one it mentions', async ({
  phoneOf,
}) => {
  const { asha, bilal } = await twoFriends();
  const { data: post } = await asha.http.post('/posts', { kind: 'moment', text: 'Chai?' });
  await bilal.http.post(`/posts/${post.id}/comments`, { body: 'When?' });
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  for (const phone of [ashaPhone, bilalPhone]) {
    await openTab(phone, 'Moments');
    await tap(phone, '1 comment');
  }

  await tap(ashaPhone, 'Reply to Bilal Khan');
  await ashaPhone.getByLabel('Add a comment').pressSequentially('Now @Bil');
  await tap(ashaPhone, new RegExp(`@${bilal.handle}`));
  await tap(ashaPhone, 'Send');

  await expect(bilalPhone.getByRole('link', { name: '@Bilal Khan' })).toBeVisible();
  await tap(bilalPhone, 'Back');
  await tap(bilalPhone, 'Activity');
  await expect(shown(bilalPhone, 'Asha Rao mentioned you')).toBeVisible();
});

test('words that are dragged on an Update show at the same spot to a friend', async ({
  phoneOf,
}) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await writeUpdate(ashaPhone, 'Exams over');

  await shown(ashaPhone, 'Exams over').hover();
  await ashaPhone.mouse.down();
  await ashaPhone.mouse.move(160, 560, { steps: 10 });
  await ashaPhone.mouse.up();
  await expect
    .poll(async () => (await shown(ashaPhone, 'Exams over').boundingBox()).y)
    .toBeGreaterThan(480);
  const placed = await shown(ashaPhone, 'Exams over').boundingBox();
  await tap(ashaPhone, 'Post');
  await openTab(bilalPhone, 'Moments');
  await tap(bilalPhone, 'New Updates from Asha Rao');

  const seen = await shown(bilalPhone, 'Exams over').boundingBox();
  expect(Math.hypot(seen.x - placed.x, seen.y - placed.y)).toBeLessThan(2);
});

test('an Update for close friends reaches only those on the list', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const chitra = await aFriendOf(asha, 'Chitra Nair');
  const updatesOf = async member => (await member.http.get('/posts?kind=update')).data.items;
  const phone = await phoneOf(asha);
  await writeUpdate(phone, 'Only you');

  await press(phone.getByRole('radio', { name: 'Close friends' }));
  await press(phone.getByRole('checkbox', { name: /Bilal Khan/ }));
  await tap(phone, 'Back');
  await tap(phone, 'Post');

  await expect.poll(() => updatesOf(bilal)).toHaveLength(1);
  expect(await updatesOf(chitra)).toEqual([]);
});

test('the time on a white Update has a dark ground', async ({ phoneOf }) => {
  const phone = await phoneOf((await twoFriends()).asha);
  const white = sharp({ create: { width: 90, height: 180, channels: 3, background: 'white' } });
  await startUpdate(phone);
  await pickWith(phone, 'Gallery', {
    name: 'white.jpg',
    mimeType: 'image/jpeg',
    buffer: await white.jpeg().toBuffer(),
  });
  await tap(phone, 'Post');

  await tap(phone, 'Your Updates');
  await tap(phone, 'Pause');
  // Until the picture has loaded, the whole screen is dark.
  const middle = { x: 195, y: 422, width: 1, height: 1 };
  await expect
    .poll(async () => firstGreyOf(await phone.screenshot({ clip: middle })))
    .toBeGreaterThan(250);

  // Secondary text keeps a contrast of 4.5 on a grey of up to 76.
  expect(await firstGreyOf(await shown(phone, 'Just now').screenshot())).toBeLessThan(76);
});
