import { useEffect, useState } from 'react';

import { useDevice } from '../device/useDevice';

const TICK_MS = 60_000;

/** The time, to the minute. Timers stop in the background, so a return to the app also ticks. */
export function useNow(): number {
  const { lifecycle } = useDevice();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = lifecycle.subscribe(tick);

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return now;
}
