import StreamZip from 'node-stream-zip';

import { aPhoto } from '../../backend/tests/support/files';
import { aMember, twoFriends } from './support/api';
import { directChatOf, writeAs } from './support/chats';
import { expect, test } from './support/fixtures';
import { openTab, shown, tap } from './support/steps';

test("a new name and photo reach a friend's chat list", async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  await writeAs(asha, await directChatOf(asha, bilal), ['hi']);
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await openTab(bilalPhone, 'Chats');

  for (const step of ['Settings', /Edit profile/, 'Add a photo']) await tap(ashaPhone, step);
  const [chooser] = await Promise.all([
    ashaPhone.waitForEvent('filechooser'),
    tap(ashaPhone, 'Gallery'),
  ]);
  await chooser.setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await aPhoto().toBuffer(),
  });
  await shown(ashaPhone, 'Change photo').waitFor();
  await ashaPhone.getByLabel('Display name').fill('Asha R');
  await tap(ashaPhone, 'Save');

  await expect(shown(bilalPhone, 'Asha R')).toBeVisible();
  await expect(bilalPhone.getByRole('button', { name: /Asha R/ }).locator('img')).toBeAttached();
});

test('one phone signs another out', async ({ phoneOf }) => {
  const asha = await aMember('Asha Rao');
  const [lostPhone, phone] = [await phoneOf(asha), await phoneOf(asha)];

  for (const step of ['Settings', 'Signed-in devices', 'Sign out Browser preview', 'Sign out'])
    await tap(phone, step);

  await expect(shown(lostPhone, 'Send code')).toBeVisible();
  await expect(shown(phone, 'Browser preview')).toHaveCount(1);
});

test('Download my data gives a zip that opens', async ({ phoneOf }) => {
  const phone = await phoneOf(await aMember('Asha Rao'));
  const saved = phone.waitForEvent('download');

  for (const step of ['Settings', 'Download my data', 'Download']) await tap(phone, step);

  const zip = new StreamZip.async({ file: await (await saved).path() });
  expect(String(await zip.entryData('profile.json'))).toContain('Asha Rao');
  await zip.close();
});

test('messages from a deleted account stay, from "Deleted user"', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const { data: group } = await asha.http.post('/conversations', {
    kind: 'group',
    title: 'Goa Plan',
    member_ids: [bilal.id],
  });
  await writeAs(asha, group, ['have fun']);
  await writeAs(asha, await directChatOf(asha, bilal), ['bye']);
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await openTab(bilalPhone, 'Chats');
  await tap(bilalPhone, /Goa Plan/);

  for (const step of ['Settings', 'Delete account', 'Delete my account', 'Delete for good'])
    await tap(ashaPhone, step);

  await expect(shown(ashaPhone, 'Send code')).toBeVisible();
  await expect(shown(bilalPhone, 'Deleted user')).toBeVisible();
  await tap(bilalPhone, 'Back');
  await tap(bilalPhone, /^Deleted user/);
  await expect(shown(bilalPhone, 'bye')).toBeVisible();
  await expect(shown(bilalPhone, 'This account has been deleted.')).toBeVisible();
});
