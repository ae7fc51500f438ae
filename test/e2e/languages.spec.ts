import { aMember } from './support/api';
import { expect, test } from './support/fixtures';
import { press, tap } from './support/steps';

test('Hindi, chosen in Settings, outlasts a restart and reaches into a mini-app', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(await aMember('Asha Rao'));
  await tap(phone, 'Settings');
  await tap(phone, 'Language');
  await press(phone.getByRole('radio', { name: 'हिंदी' }));
  await expect(phone.getByRole('heading', { name: 'भाषा' })).toBeVisible();

  await phone.reload();
  await tap(phone, /मिनी-ऐप/);
  await tap(phone, /अटेंडेंस/);
  const page = phone.getByTitle('Mini-app').contentFrame();
  await page.getByLabel('कुल क्लास').fill('40');
  await page.getByLabel('आपने अटेंड कीं').fill('36');

  await expect(page.getByRole('status')).toContainText('आप 8 क्लास छोड़ सकते हैं');
});
