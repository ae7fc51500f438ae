import type { Call } from '@tapri/contract';
import { useStore } from 'zustand';

import { useSession } from '@shared/session/useSession';

import { createCallEngine, type CallEngine } from '../engine/callEngine';
import type { CallState } from '../store/callState';
import { ringOf } from '../store/selectors';

export function useCallEngine(): CallEngine {
  return useSession().engineOf(createCallEngine);
}

export function useCallState<Selected>(select: (state: CallState) => Selected): Selected {
  return useStore(useCallEngine().store, select);
}

export function useRing(): Call | null {
  return useCallState(ringOf);
}
