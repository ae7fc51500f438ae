import { aFriendOf, twoFriends } from './support/api';
import { WITH_FAKE_CAMERA } from './support/calls';
import { holdMessage, recordVoiceNote } from './support/chats';
import { expect, test } from './support/fixtures';
import { pickPlace } from './support/places';
import { openTab, press, sendMessage, shown, tap } from './support/steps';

const INDIRANAGAR = { latitude: 12.978, longitude: 77.64 };

test.use(WITH_FAKE_CAMERA);

async function openGroup(phone) {
  await openTab(phone, 'Chats');
  await tap(phone, /Friday night/);
}

async function twoPhonesInAGroup(phoneOf) {
  const { asha, bilal } = await twoFriends();
  const chitra = await aFriendOf(asha, 'Chitra Nair');
  await asha.http.post('/conversations', {
    kind: 'group',
    title: 'Friday night',
    member_ids: [bilal.id, chitra.id],
  });
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];

  await Promise.all([ashaPhone, bilalPhone].map(openGroup));
  return { ashaPhone, bilalPhone };
}

async function sendRide(phone) {
  await tap(phone, 'Back');
  await openTab(phone, 'Home');
  await tap(phone, /Rides/);
  await pickPlace(phone, /Where from/, 'koramangala', /^Koramangala/);
  await pickPlace(phone, /Where to/, 'mg road', /^MG Road Bengaluru/);
  await tap(phone, 'Send to a chat');
  await press(phone.getByRole('checkbox', { name: /Friday night/ }));
  await tap(phone, 'Send to 1 chat');
}

test('Bilal asks, and Asha reacts', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await twoPhonesInAGroup(phoneOf);

  await sendMessage(bilalPhone, 'MG Road at 8?');
  await holdMessage(ashaPhone, 'MG Road at 8?');
  await tap(ashaPhone, 'React with 🔥');

  await tap(bilalPhone, '1 reaction: 🔥');
  await expect(bilalPhone.getByRole('dialog')).toContainText('Asha Rao');
});

test('Asha answers with a voice note, and Bilal plays it', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await twoPhonesInAGroup(phoneOf);

  await recordVoiceNote(ashaPhone);

  await tap(bilalPhone, 'Play voice note');
  await expect(shown(bilalPhone, '0:01')).toBeVisible();
});

test('Asha sends a ride, and Bilal compares it from where he is', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await twoPhonesInAGroup(phoneOf);

  await sendRide(ashaPhone);

  await bilalPhone.context().grantPermissions(['geolocation']);
  await bilalPhone.context().setGeolocation(INDIRANAGAR);
  await tap(bilalPhone, 'Compare rides');
  await expect(shown(bilalPhone, /^Near Indiranagar/)).toBeVisible();
  await expect(shown(bilalPhone, 'Namma Yatri Auto')).toBeVisible();
});

test('Asha splits the fare, and Bilal sees his share', async ({ phoneOf }) => {
  const { ashaPhone, bilalPhone } = await twoPhonesInAGroup(phoneOf);

  await sendRide(ashaPhone);
  await tap(ashaPhone, 'Back');
  await openGroup(ashaPhone);
  await holdMessage(ashaPhone, 'To MG Road');
  await tap(ashaPhone, 'Split the fare');
  await ashaPhone.getByLabel('Total').fill('240');
  await ashaPhone.getByLabel('Your UPI ID').fill('asha@okbank');
  await tap(ashaPhone, 'Send split');

  await expect(shown(bilalPhone, 'Your share is ₹80')).toBeVisible();
});
