import type { Page } from '@playwright/test';

import { aMember } from './support/api';
import { expect, test } from './support/fixtures';
import { press, shown, tap } from './support/steps';

const CHECK_IN = { sleep_h: 7.5, mood: 4, energy: 3, water_glasses: 6 };

async function checkIn(phone: Page, water = '6') {
  await phone.getByRole('textbox', { name: 'Sleep' }).fill('7.5');
  await press(phone.getByRole('radio', { name: 'Mood: 4 of 5' }));
  await press(phone.getByRole('radio', { name: 'Energy: 3 of 5' }));
  await phone.getByRole('textbox', { name: 'Water' }).fill(water);
  await tap(phone, 'Save');
}

async function rowsOf(member, path = '/vitals') {
  return (await member.http.get(path)).data.items;
}

let asha, phone: Page;

test.beforeEach(async ({ phoneOf }) => {
  asha = await aMember('Asha Rao');
  phone = await phoneOf(asha);

  await tap(phone, /Vitals/);
  await expect(shown(phone, 'No check-ins to show')).toBeVisible();
});

test('a first check-in shows today on the 7-day chart', async () => {
  await checkIn(phone);

  await expect(phone.getByRole('radio', { name: '7 days' })).toBeChecked();
  await tap(phone, 'Sleep, Today: 7.5 h');
  await expect(shown(phone, '7.5 h')).toBeVisible();
  await expect.poll(() => rowsOf(asha)).toMatchObject([CHECK_IN]);
});

test('31 glasses of water are rejected', async () => {
  await checkIn(phone, '31');

  await expect(shown(phone, 'Enter 0 to 30 whole glasses.')).toBeVisible();
  expect(await rowsOf(asha)).toEqual([]);
});

test('a check-in at 00:30 in India belongs to that Indian date', async () => {
  await tap(phone, 'Back');
  await phone.clock.setFixedTime('2025-03-10T00:30:00+05:30');
  await tap(phone, /Vitals/);

  await checkIn(phone);

  await expect.poll(() => rowsOf(asha)).toMatchObject([{ day: '2025-03-10' }]);
});

test('a check-in made offline is sent on reconnect, with Vitals closed', async () => {
  await phone.context().setOffline(true);
  await checkIn(phone);
  await expect(shown(phone, /Saved on this phone/)).toBeVisible();
  await tap(phone, 'Back');

  await phone.context().setOffline(false);

  await expect.poll(() => rowsOf(asha)).toMatchObject([CHECK_IN]);
});

test('after "Delete all health data", Vitals is empty and the server has no rows', async () => {
  await checkIn(phone);
  await tap(phone, 'Vitals settings');
  await press(phone.getByRole('switch', { name: 'Cycle tracking' }));
  await tap(phone, 'Open Cycle');
  await tap(phone, 'Log a period');
  await press(phone.getByRole('checkbox', { name: 'Cramps' }));
  await tap(phone, 'Save');
  await expect(shown(phone, 'Recent periods')).toBeVisible();
  await tap(phone, 'Back');

  await tap(phone, 'Delete all health data');
  await tap(phone, 'Delete everything');
  await expect(shown(phone, 'Your health data is deleted')).toBeVisible();
  await tap(phone, 'Back');

  await expect(shown(phone, 'No check-ins to show')).toBeVisible();
  await expect(phone.getByRole('radio', { checked: true })).toHaveCount(0);
  expect([await rowsOf(asha), await rowsOf(asha, '/cycles')]).toEqual([[], []]);
  expect(await phone.evaluate(() => JSON.stringify(sessionStorage))).not.toMatch(/sleep_h|cramps/);
});

test('a check-in queued before a deletion on another phone does not come back', async () => {
  await phone.context().setOffline(true);
  await checkIn(phone);
  await asha.http.delete('/health-data');

  await phone.context().setOffline(false);

  await expect(shown(phone, /deleted on another phone/)).toBeVisible();
  expect(await rowsOf(asha)).toEqual([]);
});
