import { AxeBuilder } from '@axe-core/playwright';

import { TEST_LOGINS } from '../../backend/dev/testLogins';
import { aPhoneNumber, codeSentTo } from './support/api';
import { expect, test } from './support/fixtures';
import { openTab, tap } from './support/steps';

async function expectAccessible(phone, screen) {
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  // A modal gets its role once it has faded in.
  await expect(phone.locator('[aria-modal]:not([role])')).toHaveCount(0);

  // Legacy mode stays in the page. The other opens a second one for each run, to look into frames.
  const { violations } = await new AxeBuilder({ page: phone })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

  expect.soft(faults, String(screen)).toEqual([]);
}

/** Follows each path of buttons, checks every screen on it, and comes back. */
async function visit(phone, paths) {
  for (const path of paths) {
    for (const button of path) {
      await tap(phone, button);
      await expectAccessible(phone, button);
    }
    for (let depth = path.length; depth > 0; depth--) await tap(phone, 'Back');
  }
}

test('the way in is accessible', async ({ newPhone }) => {
  const phone = await newPhone();
  const number = aPhoneNumber();

  await phone.getByLabel('Phone number').fill(number);
  await expectAccessible(phone, 'Sign-in');
  await tap(phone, 'Send code');
  await phone.getByLabel('6-digit code').waitFor();
  await expectAccessible(phone, 'Code');
  await phone.getByLabel('6-digit code').fill(await codeSentTo(number));
  await phone.getByLabel('Display name').waitFor();
  await expectAccessible(phone, 'Profile setup');
  await tap(phone, 'Add a photo');
  await expectAccessible(phone, 'A sheet');
});

test('the social tabs are accessible', async ({ phoneOf }) => {
  const phone = await phoneOf(TEST_LOGINS.meera);

  for (const tab of ['Calls', 'Moments', 'Clips', 'Chats']) {
    await openTab(phone, tab);
    await expectAccessible(phone, tab);
  }
  await visit(phone, [[/Aarav Shah/], ['New chat', 'New group'], ['Friends', /@aarav/]]);
});

test('Home and its tiles are accessible', async ({ phoneOf }) => {
  const phone = await phoneOf(TEST_LOGINS.aarav);

  await expectAccessible(phone, 'Home');
  await visit(phone, [
    [/^Vitals/],
    [/^Rides/, /Where to/],
    [/^Weather/],
    [/^Faith/],
    [/^Price Scout/],
    [/^Investing/],
    [/^Mini-apps/],
  ]);
});

test('Settings is accessible', async ({ phoneOf }) => {
  const phone = await phoneOf(TEST_LOGINS.nisha);

  await tap(phone, 'Settings');
  await expectAccessible(phone, 'Settings');
  await visit(phone, [
    [/Moderation/],
    ['Privacy'],
    ['Notifications'],
    ['Language'],
    ['About', 'What Tapri stores'],
  ]);
});
