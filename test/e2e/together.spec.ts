import { aMember, aPhoneNumber, twoFriends } from './support/api';
import { expect, test } from './support/fixtures';
import { openTab, press, setUpProfile, shown, signIn, tap } from './support/steps';

async function twoPhonesInAGroup(phoneOf) {
  const { asha, bilal } = await twoFriends();
  await asha.http.post('/conversations', {
    kind: 'group',
    title: 'B Wing',
    member_ids: [bilal.id],
  });
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];

  await openTab(ashaPhone, 'Chats');
  await tap(ashaPhone, /B Wing/);
  return { ashaPhone, bilalPhone };
}

test('a newcomer goes from a link, through sign-up and a restart, into the group', async ({
  newPhone,
}) => {
  const asha = await aMember('Asha Rao');
  const group = await asha.http.post('/conversations', {
    kind: 'group',
    title: 'B Wing',
    member_ids: [],
  });
  const link = await asha.http.post(`/conversations/${group.data.id}/invite`);
  const [phone, number] = [await newPhone(), aPhoneNumber()];

  await phone.goto(`${phone.url()}#${link.data.url}`);
  await signIn(phone, number);
  await phone.getByLabel('Display name').waitFor();
  await phone.reload();
  await setUpProfile(phone, 'Dev Patel');
  await tap(phone, 'Join group');

  await expect(shown(phone, 'You joined by the link')).toBeVisible();
});

test("Bilal finds Asha's poll on Home, and she sees his vote", async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await twoPhonesInAGroup(phoneOf);
  await tap(ashaPhone, 'Attach');
  await tap(ashaPhone, 'Poll');
  await ashaPhone.getByLabel('Question').fill('Where this weekend?');
  await ashaPhone.getByLabel('Option 1').fill('Lonavala');
  await ashaPhone.getByLabel('Option 2').fill('Alibaug');
  await tap(ashaPhone, 'Send poll');

  await tap(bilalPhone, 'Vote');
  await press(bilalPhone.getByRole('radio', { name: /Alibaug/ }));

  await expect(ashaPhone.getByRole('radio', { name: 'Alibaug, 1 vote' })).toBeVisible();
});

test('Asha calls for chai, and Bilal is in', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await twoPhonesInAGroup(phoneOf);
  await tap(ashaPhone, 'Attach');
  await tap(ashaPhone, 'Chai in 10?');

  await tap(bilalPhone, /Chai in 10/);
  await press(bilalPhone.getByRole('radio', { name: "I'm in" }));

  await expect(shown(ashaPhone, '2 coming')).toBeVisible();
});

test('Bilal pays his share, and Asha is square', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await twoPhonesInAGroup(phoneOf);
  await tap(ashaPhone, 'Attach');
  await tap(ashaPhone, 'Split a bill');
  await ashaPhone.getByLabel('Total').fill('600');
  await ashaPhone.getByLabel('What was it for?').fill('Misal');
  await ashaPhone.getByLabel('Your UPI ID').fill('asha@okbank');
  await tap(ashaPhone, 'Send split');
  await tap(ashaPhone, 'See balances');

  for (const button of ['Settle', 'Pay', "I've already paid"]) await tap(bilalPhone, button);

  await expect(shown(ashaPhone, 'All square')).toBeVisible();
});
