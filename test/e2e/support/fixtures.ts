import { test as base, expect, type ConsoleMessage, type Page } from '@playwright/test';

import { signIn } from './steps';

interface Fixtures {
  /** A phone with the app newly installed. */
  newPhone: () => Promise<Page>;
  /** A phone on which the member has signed in, showing Home. */
  phoneOf: (member: { identifier: string }) => Promise<Page>;
}

const FAILED_REQUEST = /^(Failed to load resource|WebSocket connection to)/;

/** An error or a warning, unless it is the browser's own line about a request that failed. */
function isComplaint(message: ConsoleMessage) {
  return ['error', 'warning'].includes(message.type()) && !FAILED_REQUEST.test(message.text());
}

export const test = base.extend<Fixtures>({
  async newPhone({ browser }, provide) {
    const phones = [];
    const complaints = [];

    await provide(async () => {
      const phone = await browser.newPage();

      phones.push(phone);
      phone.on('pageerror', error => complaints.push(error));
      phone.on('console', message => isComplaint(message) && complaints.push(message.text()));
      await phone.goto(`${process.env.PREVIEW_URL}phone.html`);
      return phone;
    });

    await Promise.all(phones.map(phone => phone.context().close()));
    expect(complaints).toEqual([]);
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
