import type { TurnLimit } from '../turns';

/** What one member may have under way on one process. */
export const IN_FLIGHT = {
  requests: { atOnce: 4, waiting: 200 },
  downloads: { atOnce: 50, waiting: 200 },
  events: { atOnce: 1, waiting: 600 },
  transactions: { atOnce: 2, waiting: 500 },
} satisfies Record<string, TurnLimit>;
