import { aMember, aPhoneNumber, twoFriends } from './support/api';
import { expect, test } from './support/fixtures';
import {
  openTab,
  press,
  sendMessage,
  setUpProfile,
  shown,
  signIn,
  startChatWith,
  tap,
} from './support/steps';

test('a new number goes through Profile setup to Home and its tiles', async ({ newPhone }) => {
  const phone = await newPhone();
  await signIn(phone, aPhoneNumber());

  await setUpProfile(phone, 'Asha Rao');

  await expect(shown(phone, 'Hey, Asha')).toBeVisible();
  await expect(shown(phone, 'Investing')).toBeVisible();
});

test('two strangers find each other by handle and become friends', async ({ phoneOf }) => {
  const [asha, bilal] = [await aMember('Asha Rao'), await aMember('Bilal Khan')];
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  for (const phone of [ashaPhone, bilalPhone]) {
    await openTab(phone, 'Chats');
    await tap(phone, 'Friends');
  }

  await ashaPhone.getByLabel('Search by name or handle').fill(bilal.handle);
  await tap(ashaPhone, 'Add friend');
  await tap(ashaPhone, 'Clear');
  await press(shown(bilalPhone, 'Requests · 1'));
  await tap(bilalPhone, 'Accept');

  await expect(shown(ashaPhone, 'Bilal Khan')).toBeVisible();
});

test('signing out leaves nothing on the phone', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const phone = await phoneOf(asha);
  await startChatWith(phone, bilal);
  await sendMessage(phone, 'private');
  await tap(phone, 'Back');

  await openTab(phone, 'Home');
  await tap(phone, 'Settings');
  await tap(phone, 'Sign out');
  await press(phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }));

  await expect(shown(phone, 'Send code')).toBeVisible();
  expect(await phone.evaluate(() => Object.keys(sessionStorage))).toEqual([]);
});
