import { twoFriends } from './support/api';
import { expect, test } from './support/fixtures';
import { putAway } from './support/lifecycle';
import { sendMessage, shown, startChatWith, tap, tick } from './support/steps';

test("a message's notification opens its chat", async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await startChatWith(ashaPhone, bilal);
  await sendMessage(ashaPhone, 'chai?');

  await bilalPhone.evaluate(() => postMessage('open-shade'));
  await tap(bilalPhone, 'Asha Rao chai?');

  await expect(tick(ashaPhone, 'Read')).toBeVisible();
});

test('a message that comes in the background is answered from the shade', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await putAway(bilalPhone);
  await startChatWith(ashaPhone, bilal);
  await sendMessage(ashaPhone, 'chai?');
  bilalPhone.on('dialog', dialog => dialog.accept('coming'));

  await bilalPhone.evaluate(() => postMessage('open-shade'));
  await tap(bilalPhone, 'Reply');

  await expect(shown(ashaPhone, 'coming')).toBeVisible();
  await expect(tick(ashaPhone, 'Read')).toBeVisible();
});

test('the fake push rings on demand', async ({ phoneOf }) => {
  const phone = await phoneOf((await twoFriends()).asha);

  await phone.evaluate(() => postMessage('fire-call'));

  await expect(shown(phone, 'Test Caller')).toBeVisible();
});
