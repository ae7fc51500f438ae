import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useToast } from '../components/Toast';
import { useSession } from '../session/useSession';
import type { Entry } from './entry';
import type { Outbox } from './outbox';

/** Renders again only when the selection, or one of its own items, changes. */
export function useWaiting<Selected>(select: (entries: Entry[]) => Selected): Selected {
  return useStore(
    useSession().outbox.store,
    useShallow(state => select(state.entries)),
  );
}

/** How much of an entry's files the server has, from 0 to 1. */
export function useUploadedShare({ id, files, uploadIds }: Entry): number {
  return useStore(
    useSession().outbox.store,
    state => state.progress[id] ?? uploadIds.length / files.length,
  );
}

/** Says why whenever a change is undone. */
export function useRefusalToasts({ store }: Outbox): void {
  const toast = useToast();

  useEffect(
    () =>
      store.subscribe(({ refusal }, before) => {
        if (refusal && refusal !== before.refusal) toast.showError(refusal.error);
      }),
    [store, toast],
  );
}
