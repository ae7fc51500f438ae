import { createStore, type StoreApi } from 'zustand';

import type { Engine, Session } from '@shared/session/session';

interface VitalsLock extends Engine {
  store: StoreApi<{ isOpen: boolean }>;
  /** Asks for the phone's own screen lock, and says whether that opened it. */
  open(): Promise<boolean>;
  /** Each screen behind the lock calls this. It shuts when the last one leaves, or the app does. */
  enter(): () => void;
}

export function createVitalsLock({ device, scope, t }: Session): VitalsLock {
  const { screenLock, lifecycle } = device;
  const store = createStore(() => ({ isOpen: false }));
  let screens = 0;
  let asking: Promise<boolean> | undefined;

  const shut = (): void => store.setState({ isOpen: false });

  scope.onClose(lifecycle.subscribe(() => lifecycle.getState().isInFront || shut()));

  async function ask(): Promise<boolean> {
    // Taking the screen lock off the phone needs that lock, so only its owner can have done so.
    const isOpen =
      !(await screenLock.isSet()) || (await screenLock.confirmOwner(t('vitals.lock.prompt')));

    store.setState({ isOpen: isOpen && screens > 0 });
    return isOpen;
  }

  return {
    store,
    open() {
      // The phone shows one prompt at a time, so a second tap waits for the first one's answer.
      asking ??= ask().finally(() => (asking = undefined));
      return asking;
    },
    enter() {
      screens += 1;

      return () => {
        screens -= 1;
        if (screens === 0) shut();
      };
    },
  };
}
