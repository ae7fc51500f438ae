import type { Page } from '@playwright/test';

import { aLongChat } from './support/chats';
import { expect, test } from './support/fixtures';
import { openTab, shown, tap } from './support/steps';

/** Of 150 messages in pages of 50: the first, the last, and those at and near each page's edge. */
const LINES = [0, 49, 50, 95, 99, 100, 104, 149];

async function slowDown(phone: Page) {
  const devTools = await phone.context().newCDPSession(phone);

  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
}

/** The highlight fades after the pages around its message have had time to arrive. */
async function expectToRestOn(phone: Page, line: number) {
  await expect(phone.getByTestId('highlight')).toHaveCSS('opacity', '0');
  await expect(shown(phone, `line ${line}`).first()).toBeInViewport({ ratio: 1 });
}

for (const line of LINES) {
  test(`a slow phone opens a chat at starred message ${line} of 150`, async ({ phoneOf }) => {
    const { asha, messages } = await aLongChat(150);
    await asha.http.put(`/stars/${messages[line].id}`);
    const phone = await phoneOf(asha);
    await openTab(phone, 'Chats');
    await tap(phone, 'Starred messages');
    await slowDown(phone);

    await tap(phone, new RegExp(`You: line ${line}`));

    await expectToRestOn(phone, line);
  });
}

test('a slow phone opens a chat with 80 unread at the first of them', async ({ phoneOf }) => {
  const { bilal } = await aLongChat(80);
  const phone = await phoneOf(bilal);
  await openTab(phone, 'Chats');
  await slowDown(phone);

  await tap(phone, /Asha Rao/);

  await expect(phone.getByLabel('Jump to latest')).toContainText(/6\d/);
  await expect(shown(phone, 'Unread messages')).toBeInViewport();
  await expect(shown(phone, 'line 0')).toBeInViewport();
});
