import { isPast } from 'date-fns/isPast';
import { compact, keyBy, omit } from 'es-toolkit';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Log } from './log';
import type { Storage } from './storage';

const draftSchema = z.object({
  /** The id of what it is written to, such as a chat. */
  id: z.string(),
  text: z.string(),
  replyToId: z.string().optional(),
  /** When what it is written to goes, as an Update does. */
  expiresAt: z.string().nullish(),
});

export type Draft = z.infer<typeof draftSchema>;

/** What the member has begun to write and not sent. */
export interface Drafts {
  store: StoreApi<Record<string, Draft>>;
  restore(): Promise<void>;
  change(id: string, changes: Partial<Omit<Draft, 'id'>>): void;
  /** Adds words on a line of their own. */
  append(id: string, text: string): void;
  remove(id: string): void;
  /** How many can still be sent. */
  count(): number;
}

function hasExpired({ expiresAt }: Draft): boolean {
  return expiresAt ? isPast(expiresAt) : false;
}

export function createDrafts(storage: Storage, log: Log): Drafts {
  const store = createStore<Record<string, Draft>>(() => ({}));

  function remove(id: string): void {
    if (!store.getState()[id]) return;

    store.setState(drafts => omit(drafts, [id]), true);
    storage.remove(`draft:${id}`).catch(log.failureOf('removing a draft'));
  }

  function change(id: string, changes: Partial<Draft>): void {
    const draft = { id, text: '', ...store.getState()[id], ...changes };
    if (!draft.text && !draft.replyToId) return remove(id);

    store.setState({ [id]: draft });
    storage.write(`draft:${id}`, draft).catch(log.failureOf('saving a draft'));
  }

  return {
    store,
    change,
    remove,
    async restore() {
      const saved = await storage.readAll('draft:', draftSchema);

      store.setState(keyBy(saved, draft => draft.id));
      for (const { id } of saved.filter(hasExpired)) remove(id);
    },
    count: () => Object.values(store.getState()).filter(draft => !hasExpired(draft)).length,
    append: (id, text) =>
      change(id, { text: compact([store.getState()[id]?.text, text]).join('\n') }),
  };
}
