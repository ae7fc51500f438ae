/** Owns subscriptions and timers, so that one call ends them all. */
export interface Scope {
  onClose(cleanUp: () => void): void;
  /** Runs `task` after a delay, in place of any task still waiting under the same key. */
  schedule(key: unknown, delayMs: number, task: () => void): void;
  cancel(key: unknown): void;
  repeat(everyMs: number, task: () => void): void;
  isClosed(): boolean;
  close(): void;
}

export function createScope(): Scope {
  const cleanUps: (() => void)[] = [];
  const timers = new Map<unknown, ReturnType<typeof setTimeout>>();
  let isClosed = false;

  function cancel(key: unknown): void {
    clearTimeout(timers.get(key));
    timers.delete(key);
  }

  function onClose(cleanUp: () => void): void {
    if (isClosed) cleanUp();
    else cleanUps.push(cleanUp);
  }

  return {
    cancel,
    onClose,
    isClosed: () => isClosed,

    schedule(key, delayMs, task) {
      cancel(key);
      if (!isClosed) timers.set(key, setTimeout(task, delayMs));
    },

    repeat(everyMs, task) {
      const timer = setInterval(task, everyMs);

      onClose(() => clearInterval(timer));
    },

    close() {
      isClosed = true;
      for (const timer of timers.values()) clearTimeout(timer);
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
    },
  };
}
