import { Refusal } from './errors';

/** Checking JSON costs by the value and not by the byte, and a value can be two bytes long. */
export function assertUncrowded(json: unknown, mostValues: number): void {
  const values = [json];

  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    if (Buffer.isBuffer(value)) throw new Refusal('invalid_input');

    const inside: unknown[] = Object.values(value);
    if (values.length + inside.length > mostValues) throw new Refusal('request_too_large');
    values.push(...inside);
  }
}
