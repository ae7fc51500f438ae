import { expect, type Locator, type Page } from '@playwright/test';

import { isDoubleTap, type Touch } from '../../../src/shared/utils/doubleTap';
import { codeSentTo } from './api';

const lastTouches = new WeakMap<Page, Touch>();

/** Clicks as a person would: never so soon on the same spot that the app sees a double tap. */
export async function press(control: Locator) {
  const phone = control.page();

  await control.hover();
  const { x, y, width, height } = await control.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  const touch = () => ({ pageX: x + width / 2, pageY: y + height / 2, timestamp: Date.now() });

  await expect.poll(() => isDoubleTap(lastTouches.get(phone), touch())).toBe(false);
  await control.click();
  lastTouches.set(phone, touch());
}

export function tap(phone: Page, name: string | RegExp) {
  return press(phone.getByRole('button', { name, exact: true }).last());
}

export function openTab(phone: Page, name: string) {
  return press(phone.getByRole('tab', { name }));
}

/** Text on the screen that is on top. Screens beneath it stay in the page, hidden. */
export function shown(phone: Page, text: string | RegExp) {
  return phone.getByText(text, { exact: true }).filter({ visible: true });
}

export function tick(phone: Page, name: string) {
  return phone.getByRole('img', { name, exact: true });
}

export async function signIn(phone: Page, number: string) {
  await phone.getByLabel('Phone number').fill(number);
  await tap(phone, 'Send code');
  await phone.getByLabel('6-digit code').waitFor();
  await phone.getByLabel('6-digit code').fill(await codeSentTo(number));
}

export async function setUpProfile(phone: Page, name: string) {
  await phone.getByLabel('Display name').fill(name);
  await phone.getByLabel('Handle', { exact: true }).fill(`${name.slice(0, 3)}${Date.now()}`);
  await tap(phone, /Birth date/);
  await phone.getByLabel('Date', { exact: true }).fill('2005-03-09');
  await tap(phone, 'Done');
  await tap(phone, 'Save');
}

export async function startChatWith(phone: Page, friend) {
  await openTab(phone, 'Chats');
  await tap(phone, 'New chat');
  await tap(phone, new RegExp(`@${friend.handle}`));
}

export async function sendMessage(phone: Page, text: string) {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text);
  await tap(phone, 'Send');
}
