import { Semaphore } from 'es-toolkit';

import { Refusal } from './errors';

export interface TurnLimit {
  atOnce: number;
  waiting: number;
}

export interface Turns {
  /** Runs `work` after the key's earlier work, or refuses at once when too much is waiting. */
  take<Result>(key: string, work: () => Promise<Result>): Promise<Result>;
  isTaken(key: string): boolean;
}

/** A queue for each key, such as a member's id, so that one key's work waits only for its own. */
export function createTurns({ atOnce, waiting }: TurnLimit): Turns {
  const queues = new Map<string, { turn: Semaphore; size: number }>();

  return {
    isTaken: key => queues.has(key),

    async take(key, work) {
      const queue = queues.get(key) ?? { turn: new Semaphore(atOnce), size: 0 };
      if (queue.size >= atOnce + waiting) throw new Refusal('rate_limited');

      queues.set(key, queue);
      queue.size++;
      await queue.turn.acquire();
      try {
        return await work();
      } finally {
        queue.turn.release();
        if (--queue.size === 0) queues.delete(key);
      }
    },
  };
}
