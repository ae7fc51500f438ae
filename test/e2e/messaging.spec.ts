import { aPhoto } from '../../backend/tests/support/files';
import { aFriendOf, twoFriends } from './support/api';
import { aLongChat, holdMessage, swipeRight, writeAs } from './support/chats';
import { expect, test } from './support/fixtures';
import { openTab, press, sendMessage, shown, startChatWith, tap } from './support/steps';

async function ashaWrites(phoneOf, text) {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await startChatWith(ashaPhone, bilal);
  await startChatWith(bilalPhone, asha);
  await sendMessage(ashaPhone, text);
  await shown(bilalPhone, text).waitFor();

  return { ashaPhone, bilalPhone };
}

const minutesLater = minutes => Date.now() + minutes * 60_000;

test('an edit after 5 minutes shows on both sides, marked "edited"', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await ashaWrites(phoneOf, 'at 7');
  await ashaPhone.clock.setSystemTime(minutesLater(5));

  await holdMessage(ashaPhone, 'at 7');
  await tap(ashaPhone, 'Edit');
  await ashaPhone.getByLabel('New text').fill('at 8');
  await tap(ashaPhone, 'Save');

  for (const phone of [ashaPhone, bilalPhone]) {
    await expect(shown(phone, 'at 8')).toBeVisible();
    await expect(shown(phone, /^edited/)).toBeVisible();
  }
});

test('at 16 minutes Edit is not offered', async ({ phoneOf }) => {
  const { ashaPhone } = await ashaWrites(phoneOf, 'at 7');
  await ashaPhone.clock.setSystemTime(minutesLater(16));

  await holdMessage(ashaPhone, 'at 7');

  await expect(shown(ashaPhone, 'Delete for everyone')).toBeVisible();
  await expect(shown(ashaPhone, 'Edit')).toHaveCount(0);
});

test('a message deleted for everyone says so on the other side', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await ashaWrites(phoneOf, 'regret');

  await holdMessage(ashaPhone, 'regret');
  await tap(ashaPhone, 'Delete for everyone');
  await shown(ashaPhone, 'Delete this message?').waitFor();
  await tap(ashaPhone, 'Delete for everyone');

  await expect(shown(bilalPhone, 'This message was deleted')).toBeVisible();
  await expect(bilalPhone.getByText('regret')).toHaveCount(0);
});

test('a swipe shows a reply preview, and the reply quotes the original', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await ashaWrites(phoneOf, 'Church Street at 8?');

  await swipeRight(bilalPhone, 'Church Street at 8?');
  await expect(bilalPhone.getByLabel('Cancel reply')).toBeVisible();
  await sendMessage(bilalPhone, 'done');

  await expect(ashaPhone.getByRole('button', { name: 'You Church Street at 8?' })).toBeVisible();
});

test('a starred message is listed, and opens in its conversation', async ({ phoneOf }) => {
  const { bilalPhone } = await ashaWrites(phoneOf, 'gate 3');

  await holdMessage(bilalPhone, 'gate 3');
  await tap(bilalPhone, 'Star');
  await tap(bilalPhone, 'Back');
  await tap(bilalPhone, 'Starred messages');
  await tap(bilalPhone, /Asha: gate 3/);

  await expect(bilalPhone.getByTestId('highlight').locator('..')).toContainText('gate 3');
});

test('a quote leads far back, and one tap leads to the latest again', async ({ phoneOf }) => {
  const { asha, bilal, chat, messages } = await aLongChat(600);
  await writeAs(asha, chat, ['remember?'], { reply_to_id: messages[100].id });
  const phone = await phoneOf(asha);
  await startChatWith(phone, bilal);

  await tap(phone, 'You line 100');
  await expect(shown(phone, 'line 101')).toBeInViewport();
  await expect(shown(phone, 'line 100')).toBeInViewport();

  await tap(phone, 'Jump to latest');
  await expect(shown(phone, 'remember?')).toBeInViewport();
});

test('sending from far back leads to what was sent', async ({ phoneOf }) => {
  const { asha, bilal } = await aLongChat(45);
  const phone = await phoneOf(bilal);
  await startChatWith(phone, asha);
  await phone.getByLabel('Jump to latest').waitFor();

  await sendMessage(phone, 'catching up');

  await expect(shown(phone, 'catching up')).toBeInViewport();
});

test('the list holds still when an older page and a new message arrive', async ({ phoneOf }) => {
  const { asha, bilal, chat } = await aLongChat(150);
  const phone = await phoneOf(asha);
  const heldPage = new Promise(resolve => phone.route(/messages\?cursor/, resolve, { times: 1 }));
  await startChatWith(phone, bilal);
  await shown(phone, 'line 149').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -3000);
    await expect(phone.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await expect(shown(phone, 'line 100')).toBeInViewport();
  await expect(shown(phone, 'line 105')).toBeInViewport();
  const before = await shown(phone, 'line 105').boundingBox();

  await (await heldPage).continue();
  await writeAs(bilal, chat, ['new']);
  await expect(shown(phone, 'line 99')).toBeVisible();

  await expect.poll(() => shown(phone, 'line 105').boundingBox()).toEqual(before);
});

test('the newest message stays in view when the list loses height', async ({ phoneOf }) => {
  const { asha, bilal } = await aLongChat(40);
  const phone = await phoneOf(asha);
  await startChatWith(phone, bilal);
  await swipeRight(phone, 'line 38');
  await phone.getByLabel('Cancel reply').waitFor();

  await phone.setViewportSize({ width: 390, height: 500 });

  await expect(shown(phone, 'line 39')).toBeInViewport();
});

test('a photo arrives with its caption, at its true shape, and opens', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await ashaWrites(phoneOf, 'look');
  const file = {
    name: 'sunset.jpg',
    mimeType: 'image/jpeg',
    buffer: await aPhoto(1200, 600).toBuffer(),
  };
  ashaPhone.once('filechooser', chooser => chooser.setFiles(file));

  await tap(ashaPhone, 'Attach');
  await tap(ashaPhone, 'Gallery');
  await ashaPhone.getByLabel('Add a caption').fill('terrace');
  await tap(ashaPhone, 'Send');

  await expect(shown(bilalPhone, 'terrace')).toBeVisible();
  expect(await bilalPhone.getByLabel('Photo').boundingBox()).toMatchObject({
    width: 240,
    height: 120,
  });
  await tap(bilalPhone, 'Photo');
  await expect(bilalPhone.getByLabel('sunset.jpg').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('a new group reaches its members, with who wrote what', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  await aFriendOf(asha, 'Chitra Nair');
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];

  await openTab(ashaPhone, 'Chats');
  await tap(ashaPhone, 'New chat');
  await tap(ashaPhone, 'New group');
  await ashaPhone.getByLabel('Group name').fill('Goa Plan');
  for (const name of ['Bilal', 'Chitra']) await press(ashaPhone.getByRole('checkbox', { name }));
  await tap(ashaPhone, 'Create with 2 friends');
  await sendMessage(ashaPhone, 'train or bus?');

  await openTab(bilalPhone, 'Chats');
  await expect(
    bilalPhone.getByRole('button', { name: /Goa Plan Asha: train or bus/ }),
  ).toBeVisible();
});
