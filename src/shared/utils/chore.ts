import { noop, random } from 'es-toolkit';

import type { Log } from '../storage/log';
import type { Scope } from './scope';
import { createTurns } from './turns';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Work that is tried until it succeeds. One run goes at a time, and calls meanwhile share the next. */
export interface Chore {
  /** Settles as the first run to begin after this call does. */
  run(): Promise<void>;
  /** The same, for a caller that does not wait. */
  nudge(): void;
}

export function createChore(
  name: string,
  { scope, log }: { scope: Scope; log: Log },
  task: () => Promise<void>,
): Chore {
  const inTurn = createTurns();
  let nextRun: Promise<void> | null = null;
  let failures = 0;

  async function attempt(): Promise<void> {
    nextRun = null;
    scope.cancel(attempt);

    try {
      await task();
      failures = 0;
    } catch (error) {
      // The spread keeps phones that failed together from all coming back together.
      const delayMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * random(0.5, 1);

      log.record(name, error);
      scope.schedule(attempt, delayMs, nudge);
      throw error;
    }
  }

  function run(): Promise<void> {
    nextRun ??= inTurn(attempt);
    return nextRun;
  }

  function nudge(): void {
    run().catch(noop);
  }

  return { run, nudge };
}
