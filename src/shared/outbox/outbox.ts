import { countBy, difference, memoize } from 'es-toolkit';
import { v4 as randomUuid } from 'uuid';
import type { StoreApi } from 'zustand';

import type { LocalFile } from '../device/media';
import { ApiError, codeOf, isTemporary, reasonOf } from '../services/apiError';
import type { Connection } from '../session/connection';
import { createChore } from '../utils/chore';
import { entriesOf, hasFilesToUpload, type Entry, type Kind, type Nature } from './entry';
import { createSavedEntries, type OutboxState } from './savedEntries';
import { createUploads } from './uploads';

/** All that a member does, on its way to the server: shown at once, saved first, and sent once. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  /**
   * Says how to send a kind. `send` must be safe to run twice, and resolves once the phone's copy
   * shows the result, because the entry then leaves.
   */
  handle<Payload>(kind: Kind<Payload>, send: (entry: Entry<Payload>) => Promise<unknown>): void;
  restore(): Promise<void>;
  /** The files must be ones that the device has been asked to keep. Returns the entry's id. */
  add<Payload>(kind: Kind<Payload>, payload: Payload, files?: LocalFile[]): string;
  /** Sends an entry with another payload, also if the first has gone by now. */
  amend<Payload>(kind: Kind<Payload>, id: string, payload: Payload): void;
  has(id: string): boolean;
  retry(id: string): void;
  /** A `refusal` is shown to the member. */
  discard(id: string, refusal?: unknown): void;
  /** How many entries of each nature wait. */
  count(): Partial<Record<Nature, number>>;
  /** Tries whatever waits now, without waiting for the backoff. */
  flush(): void;
}

interface Handler {
  kind: Kind;
  send(entry: Entry): Promise<unknown>;
}

export function createOutbox(connection: Connection): Outbox {
  const { clock, log, scope } = connection;
  const saved = createSavedEntries(connection);
  const uploads = createUploads(connection, saved);
  const handlers = new Map<string, Handler>();
  const { store } = saved;

  const choreOf = memoize((lane: string) => createChore('sending', connection, () => drain(lane)));

  /** Uploads have a lane beside the entry's own, so that text does not wait for a file. */
  function laneOf(entry: Entry): string {
    const lane = handlers.get(entry.kind)?.kind.laneOf(entry.payload);

    return `${hasFilesToUpload(entry) ? 'upload' : 'send'} ${lane}`;
  }

  function natureOf(entry: Entry): Nature {
    return handlers.get(entry.kind)?.kind.nature ?? 'change';
  }

  function nextIn(lane: string): Entry | undefined {
    return store.getState().entries.find(entry => !entry.failure && laneOf(entry) === lane);
  }

  async function drain(lane: string): Promise<void> {
    for (let entry = nextIn(lane); entry && !scope.isClosed(); entry = nextIn(lane)) {
      try {
        await advance(entry);
      } catch (error) {
        if (isTemporary(error)) throw error;
        refuse(entry, error);
      }
    }
  }

  async function advance(entry: Entry): Promise<void> {
    const isSaved = await saved.isSaved(entry);
    if (saved.find(entry.id) !== entry) return;
    if (!isSaved && natureOf(entry) !== 'mark') throw new ApiError('not_saved');
    if (hasFilesToUpload(entry)) return uploads.uploadNext(entry);

    await handlers.get(entry.kind)?.send(entry);
    // One that was amended meanwhile has to go again.
    if (saved.find(entry.id) === entry) await saved.remove(entry.id);
  }

  function refuse(entry: Entry, error: unknown): void {
    const nature = natureOf(entry);
    log.record(`sending ${entry.kind}`, error);
    if (saved.find(entry.id) !== entry) return;

    if (nature === 'mark' || codeOf(error) === 'already_sent') discard(entry.id);
    else if (nature === 'change') discard(entry.id, error);
    else saved.update(entry.id, { failure: reasonOf(error) });
  }

  function discard(id: string, refusal?: unknown): void {
    void saved.remove(id);
    uploads.cancel(id);
    if (refusal) store.setState({ refusal: { entryId: id, error: refusal } });
  }

  function put(id: string, { name }: Kind, payload: unknown, files: LocalFile[]): void {
    const position = (store.getState().entries.at(-1)?.position ?? 0) + 1;
    const writtenAt = new Date(clock.now()).toISOString();
    const entry = saved.find(id) ?? { id, kind: name, position, writtenAt, files, uploadIds: [] };

    saved.put({ ...entry, payload, failure: null });
  }

  function wake(entries: Entry[]): void {
    for (const entry of entries) if (!entry.failure) choreOf(laneOf(entry)).nudge();
  }

  return {
    store,
    discard,
    handle: (kind, send) => void handlers.set(kind.name, { kind, send }),
    amend: (kind, id, payload) => put(id, kind, payload, []),
    has: id => saved.find(id) !== undefined,
    count: () => countBy(store.getState().entries, natureOf),
    flush: () => wake(store.getState().entries),

    async restore() {
      await saved.restore(name => handlers.get(name)?.kind);

      store.subscribe(({ entries }, before) => wake(difference(entries, before.entries)));
    },

    add(kind, payload, files = []) {
      const id = kind.subjectOf ? `${kind.name}:${kind.subjectOf(payload)}` : randomUuid();

      for (const waiting of entriesOf(kind, store.getState().entries))
        if (kind.cancels?.({ payload, files }, waiting)) discard(waiting.id);
      put(id, kind, payload, files);
      return id;
    },

    retry(id) {
      // The server purges an upload that has waited for a day, so its file has to go again.
      const hasLostUploads = saved.find(id)?.failure === 'not_found';

      saved.update(id, hasLostUploads ? { failure: null, uploadIds: [] } : { failure: null });
    },
  };
}
