import type { StoreApi } from 'zustand';

import type { Session } from '@shared/session/session';
import type { Scope } from '@shared/utils/scope';

import type { CallEvent, CallState } from '../store/callState';

/** What each part of the call engine works with. */
export interface CallContext extends Pick<
  Session,
  'memberId' | 'api' | 'socket' | 'device' | 'log' | 't'
> {
  store: StoreApi<CallState>;
  dispatch(event: CallEvent): void;
  /** The session's scope, or for the parts of one call, that call's. */
  scope: Scope;
}

/** Calls `listener` with a part of the state, now and whenever it changes, until the scope closes. */
export function watch<Part>(
  { store, scope }: CallContext,
  select: (state: CallState) => Part,
  listener: (part: Part) => void,
): void {
  let part = select(store.getState());

  scope.onClose(
    store.subscribe(state => {
      const next = select(state);
      if (next === part) return;

      part = next;
      listener(part);
    }),
  );
  listener(part);
}
