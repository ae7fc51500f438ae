import { inMemoryStorage } from '../device/storage';
import phone from './phone-1.json';

export const RELEASED_TOKEN = phone.token;

/** What a phone had saved in format 1, after some time offline. */
export async function aReleasedStorage() {
  const storage = inMemoryStorage();

  for (const [key, value] of Object.entries(phone.storage))
    await storage.setItem(key, JSON.stringify(value));
  return storage;
}
