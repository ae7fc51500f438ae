import { Mutex } from 'es-toolkit';
import type * as z from 'zod';

import type { CacheStorage } from '../device/types';

/** What one account keeps on the phone, as JSON. */
export interface AccountStorage {
  /** Null when nothing readable is saved under the key. */
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  readAll<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Value[]>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Waits for the writes under way and ignores later ones, so that none outlives a sign-out. */
  close(): Promise<void>;
}

export function createAccountStorage(storage: CacheStorage): AccountStorage {
  // The native store may finish two writes in either order.
  const turn = new Mutex();
  let isClosed = false;

  async function inTurn(change: () => Promise<void>): Promise<void> {
    if (isClosed) return;

    await turn.acquire();
    try {
      await change();
    } finally {
      turn.release();
    }
  }

  function read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    return storage
      .getItem(key)
      .then(json => (json === null ? null : schema.parse(JSON.parse(json))))
      .catch(() => null);
  }

  return {
    read,
    async readAll(prefix, schema) {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
      const values = await Promise.all(keys.map(key => read(key, schema)));

      return values.filter(value => value !== null);
    },
    write: (key, value) => inTurn(() => storage.setItem(key, JSON.stringify(value))),
    remove: key => inTurn(() => storage.removeItem(key)),
    close() {
      const writesDone = inTurn(() => Promise.resolve());

      isClosed = true;
      return writesDone;
    },
  };
}
