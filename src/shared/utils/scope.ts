/** Owns an engine's subscriptions and timers, so that one call ends them all. */
export interface Scope {
  onClose(cleanUp: () => void): void;
  /** Runs `task` after a delay, in place of any task still waiting under the same name. */
  schedule(name: string, delayMs: number, task: () => void): void;
  close(): void;
}

export function createScope(): Scope {
  const cleanUps: (() => void)[] = [];
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let isClosed = false;

  return {
    onClose(cleanUp) {
      if (isClosed) cleanUp();
      else cleanUps.push(cleanUp);
    },

    schedule(name, delayMs, task) {
      clearTimeout(timers.get(name));
      if (!isClosed) timers.set(name, setTimeout(task, delayMs));
    },

    close() {
      isClosed = true;
      for (const timer of timers.values()) clearTimeout(timer);
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
    },
  };
}
