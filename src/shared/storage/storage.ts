import { noop } from 'es-toolkit';
import type * as z from 'zod';

import type { KeyValueStore } from '../device/types';
import { createTurns } from '../utils/turns';
import type { StorageKey } from './keys';
import type { Log } from './log';

/** What the app keeps on the phone, as JSON. */
export interface Storage<Key extends string = StorageKey> {
  /** Null when nothing readable is saved under the key. What cannot be read is logged, and stays. */
  read<Value>(key: Key, schema: z.ZodType<Value>): Promise<Value | null>;
  readAll<Value>(prefix: Key, schema: z.ZodType<Value>): Promise<Value[]>;
  keys(prefix: Key | ''): Promise<Key[]>;
  write(key: Key, value: unknown): Promise<void>;
  remove(key: Key): Promise<void>;
  /** Waits for the writes under way and ignores later ones, so that none outlives a sign-out. */
  close(): Promise<void>;
}

export function createStorage<Key extends string = StorageKey>(
  store: KeyValueStore,
  log: Log,
): Storage<Key> {
  // The native store may finish two writes in either order.
  const inTurn = createTurns();
  let isClosed = false;

  async function read<Value>(key: Key, schema: z.ZodType<Value>): Promise<Value | null> {
    try {
      const json = await store.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    } catch (error) {
      log.record(`reading ${key.split(':')[0]}`, error);
      return null;
    }
  }

  async function keys(prefix: string): Promise<Key[]> {
    const all = await store.getAllKeys();

    return all.filter((key): key is Key => key.startsWith(prefix));
  }

  return {
    read,
    keys,
    async readAll(prefix, schema) {
      const found = await keys(prefix);
      const values = await Promise.all(found.map(key => read(key, schema)));

      return values.filter(value => value !== null);
    },
    async write(key, value) {
      if (!isClosed) await inTurn(() => store.setItem(key, JSON.stringify(value)));
    },
    async remove(key) {
      if (!isClosed) await inTurn(() => store.removeItem(key));
    },
    close() {
      isClosed = true;
      return inTurn(noop);
    },
  };
}
