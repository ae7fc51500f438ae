import { createStore, type StoreApi } from 'zustand';

import type { Session } from '@shared/session/session';

import { emptyHealth, healthCopySchema, type SavedHealth } from '../store/healthState';

const STORAGE_KEY = 'health';

/** The phone's copy. It is saved under one key, so one write replaces all of it. */
export interface HealthCopy {
  store: StoreApi<SavedHealth>;
  restore(): Promise<void>;
  /** Shows the changes at once, and resolves when they are saved. */
  change(changes: Partial<SavedHealth>): Promise<void>;
}

export function createHealthCopy({ storage, profileAtSignIn }: Session): HealthCopy {
  const store = createStore(() => emptyHealth(profileAtSignIn.health_cleared_at));

  return {
    store,
    async restore() {
      const saved = await storage.read(STORAGE_KEY, healthCopySchema);
      if (saved) store.setState(saved);
    },
    change(changes) {
      store.setState(changes);
      return storage.write(STORAGE_KEY, store.getState());
    },
  };
}
