import { createHmac } from 'node:crypto';

const HASH_LENGTH = 32;

/** Lets a number or an address be recognised again, without being kept. */
export function keyedHash(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex').slice(0, HASH_LENGTH);
}
