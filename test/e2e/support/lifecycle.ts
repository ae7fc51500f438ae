import type { Page } from '@playwright/test';

/** A headless page is never hidden, so it is told that it is. */
export function putAway(phone: Page) {
  return phone.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}
