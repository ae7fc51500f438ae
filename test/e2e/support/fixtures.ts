import { test as base, expect, type Page } from '@playwright/test';

import { signIn } from './steps';

interface Fixtures {
  /** A phone with the app newly installed. */
  newPhone: () => Promise<Page>;
  /** A phone on which the member has signed in, showing Home. */
  phoneOf: (member: { identifier: string }) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async newPhone({ browser }, provide) {
    const phones = [];
    const crashes = [];

    await provide(async () => {
      const phone = await browser.newPage();

      phones.push(phone);
      phone.on('pageerror', error => crashes.push(error));
      await phone.goto(`${process.env.PREVIEW_URL}phone.html`);
      return phone;
    });

    await Promise.all(phones.map(phone => phone.context().close()));
    expect(crashes).toEqual([]);
  },

  async phoneOf({ newPhone }, provide) {
    await provide(async member => {
      const phone = await newPhone();

      await signIn(phone, member.identifier);
      await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
      return phone;
    });
  },
});

export { expect };
