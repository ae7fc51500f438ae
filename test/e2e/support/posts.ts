import path from 'node:path';

import type { Page } from '@playwright/test';

import { drawScene } from '../../../backend/dev/sample/scenes';
import { tap } from './steps';

export const VIDEO = path.join(__dirname, '../../../backend/dev/sample/videos/beach.mp4');

export async function aPicture() {
  const buffer = await drawScene('sunrise', 400, 300).jpeg().toBuffer();

  return { name: 'sunrise.jpg', mimeType: 'image/jpeg', buffer };
}

/** Taps a button that opens a picker, and picks a file there. */
export async function pickWith(phone: Page, button: string, file) {
  const picker = phone.waitForEvent('filechooser');

  await tap(phone, button);
  await (await picker).setFiles(file);
}
