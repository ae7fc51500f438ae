import { aMember, aPhoneNumber } from './support/api';
import { expect, test } from './support/fixtures';
import { openTab, shown, signIn, tap } from './support/steps';

const SMALL_PHONE = { width: 360, height: 640 };

async function saveWithoutABirthDate(newPhone) {
  const phone = await newPhone();
  await phone.setViewportSize(SMALL_PHONE);
  await signIn(phone, aPhoneNumber());
  await phone.getByLabel('Display name').fill('Asha Rao');
  await phone.getByLabel('Handle', { exact: true }).fill(`asha${Date.now()}`);

  await tap(phone, 'Save');
  return { phone, error: phone.getByRole('alert').filter({ hasText: 'birth date' }) };
}

test('Save brings an error that is out of sight into view', async ({ newPhone }) => {
  const { error } = await saveWithoutABirthDate(newPhone);

  await expect(error).toBeInViewport({ ratio: 1 });
});

test('Save goes back to an error that was scrolled away', async ({ newPhone }) => {
  const { phone, error } = await saveWithoutABirthDate(newPhone);
  await expect(error).toBeInViewport({ ratio: 1 });
  await shown(phone, 'Handle').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -1000);
    await expect(error).not.toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();

  await tap(phone, 'Save');

  await expect(error).toBeInViewport({ ratio: 1 });
});

test('a Moment that is too long says so in view', async ({ phoneOf }) => {
  const phone = await phoneOf(await aMember('Asha Rao'));
  await phone.setViewportSize(SMALL_PHONE);
  await openTab(phone, 'Moments');
  await tap(phone, 'New Moment');

  await phone.getByRole('textbox').fill('chai time '.repeat(228));
  await tap(phone, 'Post');

  await expect(phone.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
