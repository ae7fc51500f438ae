import { sortBy } from 'es-toolkit';

import type { Outgoing } from '../store/outgoing';
import { OUTBOX_PREFIX } from './cache';
import type { EngineContext } from './context';

/** The outbox's contents, kept the same in the store and on disk. */
export interface OutboxEntries {
  put(outgoing: Outgoing): void;
  /** Does nothing if the entry has been removed meanwhile. */
  update(outgoing: Outgoing): void;
  remove(outgoing: Outgoing): void;
  /** Resolves once everything that has been put so far is on disk, or marked as failed. */
  saved(): Promise<void>;
}

export function createOutboxEntries({ store, storage, files }: EngineContext): OutboxEntries {
  let lastSave = Promise.resolve();

  function othersThan({ id }: Outgoing): Outgoing[] {
    return store.getState().outbox.filter(other => other.id !== id);
  }

  function show(outgoing: Outgoing): void {
    store.setState({ outbox: sortBy([...othersThan(outgoing), outgoing], ['position']) });
  }

  function put(outgoing: Outgoing): void {
    show(outgoing);
    lastSave = storage.write(OUTBOX_PREFIX + outgoing.id, outgoing).catch(() => {
      if (outgoing.kind === 'send') show({ ...outgoing, failure: 'internal_error' });
    });
  }

  return {
    put,
    update(outgoing) {
      if (store.getState().outbox.some(({ id }) => id === outgoing.id)) put(outgoing);
    },
    remove(outgoing) {
      const file = outgoing.kind === 'send' ? outgoing.file : undefined;

      store.setState({ outbox: othersThan(outgoing) });
      void storage.remove(OUTBOX_PREFIX + outgoing.id).then(() => file && files.discard(file));
    },
    saved: () => lastSave,
  };
}
