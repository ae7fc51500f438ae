import type { TurnLimit } from '../turns';

/** What one member may have under way on one process. */
export const IN_FLIGHT = {
  requests: { atOnce: 4, waiting: 200 },
  files: { atOnce: 50, waiting: 200 },
  uploads: { atOnce: 10, waiting: 30 },
  fileWork: { atOnce: 1, waiting: 9 },
  events: { atOnce: 1, waiting: 600 },
  transactions: { atOnce: 2, waiting: 500 },
} satisfies Record<string, TurnLimit>;

/** Of sockets, and again of push channels. A dead one counts until its heartbeat fails. */
export const CONNECTIONS = { perSession: 8, perMember: 32 };
