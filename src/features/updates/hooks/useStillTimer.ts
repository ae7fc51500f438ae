import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { PostVideoProps } from '@features/posts';
import { useIsInFront } from '@shared/device/useDevice';

const STILL_MS = 5000;
const TICK_MS = 250;

export type Playback = Pick<PostVideoProps, 'isPaused' | 'onProgress' | 'onEnd'>;

/** Plays something still as if it were a video of five seconds. */
export function useStillTimer({ isPaused, onProgress, onEnd }: Playback): void {
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const shownMs = useRef(0);
  const isRunning = !isPaused && isFocused && isInFront;

  const tick = useEffectEvent(() => {
    shownMs.current += TICK_MS;

    if (shownMs.current > STILL_MS) onEnd?.();
    else onProgress(shownMs.current / STILL_MS);
  });

  useEffect(() => {
    if (!isRunning) return;

    tick();
    const timer = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
}
