import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Log } from '../storage/log';
import type { Storage } from '../storage/storage';

/** The server's clock, whatever the phone's says. */
export interface Clock {
  store: StoreApi<{ aheadMs: number }>;
  restore(): Promise<void>;
  now(): number;
  set(serverTime: string): void;
}

export function createClock(storage: Storage, log: Log): Clock {
  const store = createStore(() => ({ aheadMs: 0 }));

  return {
    store,
    now: () => Date.now() + store.getState().aheadMs,
    async restore() {
      store.setState({ aheadMs: (await storage.read('clockOffset', z.number())) ?? 0 });
    },
    set(serverTime) {
      const aheadMs = Date.parse(serverTime) - Date.now();

      store.setState({ aheadMs });
      storage.write('clockOffset', aheadMs).catch(log.failureOf('saving the clock'));
    },
  };
}
