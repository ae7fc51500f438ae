import type { Call } from '@tapri/contract';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { useProvided } from '@shared/hooks/useProvided';

import type { CallEngine } from '../engine/callEngine';
import type { CallState } from '../store/callState';
import { ringOf } from '../store/selectors';

export const CallEngineContext = createContext<CallEngine | null>(null);

export function useCallEngine(): CallEngine {
  return useProvided(CallEngineContext);
}

export function useCallState<Selected>(select: (state: CallState) => Selected): Selected {
  return useStore(useCallEngine().store, select);
}

export function useRing(): Call | null {
  return useCallState(ringOf);
}
