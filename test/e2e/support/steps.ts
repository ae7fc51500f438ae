import type { Page } from '@playwright/test';

import { codeSentTo } from './api';

export function tap(phone: Page, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(phone: Page, name: string) {
  return phone.getByRole('tab', { name }).click();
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

export async function startChatWith(phone: Page, friend) {
  await openTab(phone, 'Chats');
  await tap(phone, 'New chat');
  await tap(phone, new RegExp(`@${friend.handle}`));
}

export async function sendMessage(phone: Page, text: string) {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text);
  await tap(phone, 'Send');
}
