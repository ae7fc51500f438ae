import { throttle, type ThrottleOptions } from 'es-toolkit';

import type { Device } from '../device/types';
import type { Scope } from './scope';

/** Lets a burst of calls share a few runs. Nothing waits in the background, where timers stop. */
export function paced(
  { device, scope }: { device: Pick<Device, 'lifecycle'>; scope: Scope },
  intervalMs: number,
  task: () => void,
  options?: ThrottleOptions,
): () => void {
  const runSoon = throttle(task, intervalMs, options);

  scope.onClose(device.lifecycle.subscribe(runSoon.flush));
  scope.onClose(runSoon.cancel);

  return () => (device.lifecycle.getState().isInFront ? runSoon() : task());
}
