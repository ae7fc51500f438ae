import { noop } from 'es-toolkit';
import { createStore } from 'zustand';

import type { Engine, Session } from '@shared/session/session';
import { createScope } from '@shared/utils/scope';

import { NO_CALLS, reduceCalls, type Ending, type Switches } from '../store/callState';
import { needsAnswer, ongoingCallOf } from '../store/selectors';
import { enterCall, type CallTarget, type Finish } from './activeCall';
import { watch, type CallContext } from './context';
import { followCalls, playRingtone } from './liveCalls';

const LAST_WORD_MS = 2500;

/** Runs a member's calls. Screens read its store and call its methods. */
export interface CallEngine extends Engine {
  store: CallContext['store'];
  /** Starts a call, accepts a ring or joins a call in progress. Does nothing during another call. */
  enter(target: CallTarget): void;
  decline(callId: string): void;
  hangUp(): void;
  /** Closes a call that is over, and its last word with it. */
  dismiss(): void;
  setSwitches(switches: Partial<Switches>): void;
}

export function createCallEngine(session: Session): CallEngine {
  const store = createStore(() => NO_CALLS);
  const dispatch: CallContext['dispatch'] = event =>
    store.setState(state => reduceCalls(state, event));
  const context = { ...session, store, dispatch };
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

      finish = enterCall({ ...context, scope: createScope() }, target);
    },

    start() {
      const { scope } = session;

      function dismissSoon(ending?: Ending | null): void {
        scope.schedule('dismiss', LAST_WORD_MS, needsAnswer(ending) ? noop : dismiss);
      }

      followCalls(context);
      playRingtone(context);
      watch(context, state => state.current?.ending, dismissSoon);
      // Signing out hangs up.
      scope.onClose(() => finish());
    },
  };
}
