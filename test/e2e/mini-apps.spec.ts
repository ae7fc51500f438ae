import { AxeBuilder } from '@axe-core/playwright';

import { MINI_APPS } from '../../backend/src/modules/mini-apps/mini-apps.data';
import { aMember } from './support/api';
import { expect, test } from './support/fixtures';
import { tap } from './support/steps';

async function openMiniApp(phone, title: RegExp) {
  await tap(phone, /Mini-apps/);
  await tap(phone, title);

  return phone.getByTitle('Mini-app').contentFrame();
}

test('Attendance says how many classes can be missed', async ({ phoneOf }) => {
  const page = await openMiniApp(await phoneOf(await aMember('Asha Rao')), /Attendance/);

  await page.getByLabel('Classes held').fill('40');
  await page.getByLabel('You attended').fill('36');

  await expect(page.getByRole('status')).toContainText('You can miss 8 classes');
});

test('CGPA adds this semester to the earlier ones', async ({ phoneOf }) => {
  const page = await openMiniApp(await phoneOf(await aMember('Asha Rao')), /CGPA/);

  await page.getByRole('group').first().getByLabel('Credits').fill('20');
  await page.getByRole('group').first().getByLabel('Grade').selectOption('O · 10');
  await page.getByLabel('Credits so far').fill('60');
  await page.getByLabel('CGPA so far').fill('8');

  await expect(page.getByRole('status')).toContainText(/CGPA\s*8\.50/);
});

test('the focus timer goes to a break when its round is over', async ({ phoneOf }) => {
  const phone = await phoneOf(await aMember('Asha Rao'));
  const page = await openMiniApp(phone, /Focus timer/);
  await page.getByRole('button', { name: 'Start' }).click();

  await phone.clock.setSystemTime(Date.now() + 25 * 60_000);

  await expect(page.getByRole('heading')).toHaveText('Take a break');
});

test('Attendance remembers each subject after a restart', async ({ phoneOf }) => {
  const phone = await phoneOf(await aMember('Asha Rao'));
  const page = await openMiniApp(phone, /Attendance/);
  await page.getByLabel('Subject name').fill('C++ & DBMS');
  await page.getByRole('button', { name: 'Went to one' }).click();
  await page.getByLabel('Add a subject').click();

  await phone.reload();
  await openMiniApp(phone, /Attendance/);
  await page.getByRole('button', { name: 'C++ & DBMS' }).click();

  await expect(page.getByLabel('You attended')).toHaveValue('1');
});

test('CGPA keeps its grades through Reload', async ({ phoneOf }) => {
  const phone = await phoneOf(await aMember('Asha Rao'));
  const page = await openMiniApp(phone, /CGPA/);
  await page.getByRole('group').first().getByLabel('Credits').fill('4');
  await page.getByRole('group').first().getByLabel('Grade').selectOption('A · 8');

  await tap(phone, 'Reload');

  await expect(page.getByRole('status')).toContainText(/SGPA\s*8\.00/);
});

test('a tap on its own length leaves the focus timer running', async ({ phoneOf }) => {
  const page = await openMiniApp(await phoneOf(await aMember('Asha Rao')), /Focus timer/);
  await page.getByRole('button', { name: 'Start' }).click();

  await page.getByRole('button', { pressed: true }).click();

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

for (const { title, url } of MINI_APPS) {
  test(`${title.en} breaks no accessibility rule`, async ({ page }) => {
    await page.goto(process.env.VITE_SERVER_URL + url.en);

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}
