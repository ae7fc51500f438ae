import type { Call, NewCall } from '@tapri/contract';
import { noop } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { createStore } from 'zustand';

import type { Device } from '@shared/device/types';
import type { Session } from '@shared/session/session';
import { createScope } from '@shared/utils/scope';

import { NO_CALLS, reduceCalls, type Ending, type Switches } from '../store/callState';
import { ongoingCallOf } from '../store/selectors';
import { enterCall, type Finish } from './activeCall';
import { watch, type CallContext } from './context';
import { followCalls, playRingtone } from './liveCalls';

const LAST_WORD_MS = 2500;

/** Runs a member's calls. Screens read its store and call its methods. */
export interface CallEngine {
  store: CallContext['store'];
  /** Starts a call, accepts a ring or joins a call in progress. Does nothing during another call. */
  enter(target: NewCall | Call): void;
  decline(callId: string): void;
  hangUp(): void;
  /** Closes a call that is over, and its last word with it. */
  dismiss(): void;
  setSwitches(switches: Partial<Switches>): void;
  /** Returns the function that stops it, and hangs up. */
  start(): () => void;
}

export function createCallEngine(session: Session, device: Device, t: TFunction): CallEngine {
  const store = createStore(() => NO_CALLS);
  const dispatch: CallContext['dispatch'] = event =>
    store.setState(state => reduceCalls(state, event));
  const parts = { ...session, device, store, dispatch, t };
  let finish: Finish = noop;

  function dismiss(): void {
    if (store.getState().current?.ending) dispatch({ type: 'closed' });
  }

  return {
    store,
    dismiss,
    decline: callId => dispatch({ type: 'declined', callId }),
    hangUp: () => finish(),
    setSwitches: switches => dispatch({ type: 'switched', switches }),

    enter(target) {
      if (ongoingCallOf(store.getState())) return;

      finish = enterCall({ ...parts, scope: createScope() }, target);
    },

    start() {
      const scope = createScope();
      const context = { ...parts, scope };

      // The explanation of a missing permission stays until the member closes it.
      function dismissSoon(ending?: Ending | null): void {
        scope.schedule('dismiss', LAST_WORD_MS, ending?.reason === 'denied' ? noop : dismiss);
      }

      followCalls(context);
      playRingtone(context);
      watch(context, state => state.current?.ending, dismissSoon);
      scope.onClose(() => finish());

      return scope.close;
    },
  };
}
