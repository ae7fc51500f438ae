import { twoFriends } from './support/api';
import { expect, test } from './support/fixtures';
import { openTab, sendMessage, shown, startChatWith, tap, tick } from './support/steps';

test('a message arrives live, and its tick turns to read once it is opened', async ({
  phoneOf,
}) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await openTab(bilalPhone, 'Chats');
  await expect(shown(bilalPhone, 'No chats yet')).toBeVisible();

  await startChatWith(ashaPhone, bilal);
  await sendMessage(ashaPhone, 'hi');
  await expect(shown(bilalPhone, 'hi')).toBeVisible();
  await expect(tick(ashaPhone, 'Delivered')).toBeVisible();

  await tap(bilalPhone, /Asha Rao/);
  await expect(tick(ashaPhone, 'Read')).toBeVisible();
});

test('a message sent in airplane mode is pending, then delivers once', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await startChatWith(ashaPhone, bilal);
  await startChatWith(bilalPhone, asha);

  await ashaPhone.context().setOffline(true);
  await expect(shown(ashaPhone, "You're offline")).toBeVisible();
  await sendMessage(ashaPhone, 'from the metro');
  await expect(shown(ashaPhone, 'pending')).toBeVisible();

  await ashaPhone.context().setOffline(false);
  await expect(tick(ashaPhone, 'Read')).toHaveCount(1);
  await expect(shown(bilalPhone, 'from the metro')).toHaveCount(1);
});

test('a friend shows as online, and then as typing', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await startChatWith(ashaPhone, bilal);
  await startChatWith(bilalPhone, asha);
  await expect(shown(bilalPhone, 'online')).toBeVisible();

  await ashaPhone.getByRole('textbox', { name: 'Message' }).fill('so');

  await expect(shown(bilalPhone, 'typing…')).toBeVisible();
});
