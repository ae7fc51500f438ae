import type { Locator } from '@playwright/test';

import { twoFriends } from './support/api';
import { WITH_FAKE_CAMERA } from './support/calls';
import { expect, test } from './support/fixtures';
import { shown, startChatWith, tap } from './support/steps';

test.use(WITH_FAKE_CAMERA);

/** Taps the lower part of a control, and then that spot again once the control has gone. */
async function doubleTap(control: Locator) {
  const phone = control.page();
  const devTools = await phone.context().newCDPSession(phone);
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const spot = { x: x + width / 2, y: y + height * 0.9, button: 'left', clickCount: 1 };

  // The touches carry their own times, 200 ms apart, however slow this machine is.
  async function tapAt(timestamp: number) {
    for (const type of ['mousePressed', 'mouseReleased'])
      await devTools.send('Input.dispatchMouseEvent', { ...spot, type, timestamp });
  }

  const now = Date.now() / 1000;
  await tapAt(now);
  await control.waitFor({ state: 'hidden' });
  await tapAt(now + 0.2);
}

test('a double tap on Accept does not hang up', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await startChatWith(ashaPhone, bilal);
  await tap(ashaPhone, 'Audio call');

  await doubleTap(bilalPhone.getByRole('button', { name: 'Accept' }));

  await expect(shown(ashaPhone, /^00:0[3-9]$/)).toBeVisible();
});
