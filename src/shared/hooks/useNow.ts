import { createStore, useStore, type StoreApi } from 'zustand';

import type { Engine, Session } from '../session/session';
import { useSession } from '../session/useSession';

const TICK_MS = 60_000;

interface Ticker extends Engine {
  now: StoreApi<number>;
}

function createTicker({ device, scope }: Session): Ticker {
  const now = createStore(() => Date.now());
  const tick = (): void => now.setState(Date.now());

  scope.repeat(TICK_MS, tick);
  // Timers stop in the background, so a return to the app also ticks.
  scope.onClose(device.lifecycle.subscribe(tick));
  return { now };
}

/** The time, to the minute. All its users share one timer, and so render together. */
export function useNow(): number {
  return useStore(useSession().engineOf(createTicker).now);
}
