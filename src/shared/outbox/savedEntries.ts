import { sortBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import type { Device } from '../device/types';
import type { Log } from '../storage/log';
import type { Storage } from '../storage/storage';
import { entrySchema, type Entry, type Kind } from './entry';

export interface OutboxState {
  /** What the server does not have yet, in the order in which it was done. */
  entries: Entry[];
  /** How far each running upload has got, from 0 to 1, by the id of its entry. */
  progress: Record<string, number>;
  /** The change that was last undone, and why. */
  refusal: { entryId: string; error: unknown } | null;
}

/** The outbox's contents, kept the same in memory and on disk. */
export interface SavedEntries {
  store: StoreApi<OutboxState>;
  /**
   * An entry that this build cannot read stays on disk, for one that can. It starts erasing files that
   * were left behind, so it must finish before any new one is kept.
   */
  restore(kindNamed: (name: string) => Kind | undefined): Promise<void>;
  find(id: string): Entry | undefined;
  put(entry: Entry): void;
  /** Does nothing if the entry has left meanwhile. */
  update(id: string, changes: Partial<Entry>): void;
  remove(id: string): Promise<void>;
  /** Resolves, once its write has ended, with whether an entry is on disk. */
  isSaved(entry: Entry): Promise<boolean>;
}

interface Parts {
  storage: Storage;
  device: Pick<Device, 'files'>;
  log: Log;
}

export function createSavedEntries({ storage, device, log }: Parts): SavedEntries {
  const store = createStore<OutboxState>(() => ({ entries: [], progress: {}, refusal: null }));
  const writes = new WeakMap<Entry, Promise<boolean>>();

  const find = (id: string): Entry | undefined =>
    store.getState().entries.find(entry => entry.id === id);
  const othersThan = (id: string): Entry[] =>
    store.getState().entries.filter(entry => entry.id !== id);

  async function write(entry: Entry): Promise<boolean> {
    try {
      await storage.write(`outbox:${entry.id}`, entry);
      return true;
    } catch (error) {
      log.record('saving to the outbox', error);
      return false;
    }
  }

  function put(entry: Entry): void {
    writes.set(entry, write(entry));
    store.setState({ entries: sortBy([...othersThan(entry.id), entry], ['position']) });
  }

  async function erase({ id, files }: Entry): Promise<void> {
    await storage.remove(`outbox:${id}`);
    await Promise.all(files.map(file => device.files.discard(file)));
  }

  /** A file is kept before its entry is saved, so an app that dies in between leaves it behind. */
  function sweepFiles(entries: Entry[], savedCount: number): void {
    const hasUnreadable = savedCount > entries.length;
    const mayNeedFiles = hasUnreadable || entries.some(({ files }) => files.length > 0);

    if (!mayNeedFiles) device.files.discardAllKept().catch(log.failureOf('sweeping kept files'));
  }

  return {
    store,
    find,
    put,
    isSaved: async entry => writes.get(entry) ?? true,

    async restore(kindNamed) {
      const [keys, saved] = await Promise.all([
        storage.keys('outbox:'),
        storage.readAll('outbox:', entrySchema),
      ]);
      const entries = saved.flatMap(entry => {
        const payload = kindNamed(entry.kind)?.schema.safeParse(entry.payload);
        if (payload?.success) return { ...entry, payload: payload.data };

        log.record('reading outbox', payload?.error);
        return [];
      });

      sweepFiles(entries, keys.length);
      store.setState({ entries: sortBy(entries, ['position']) });
    },

    update(id, changes) {
      const entry = find(id);
      if (entry) put({ ...entry, ...changes });
    },

    async remove(id) {
      const entry = find(id);
      if (!entry) return;

      store.setState({ entries: othersThan(id) });
      await erase(entry).catch(log.failureOf('removing from the outbox'));
    },
  };
}
