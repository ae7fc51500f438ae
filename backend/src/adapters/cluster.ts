import { RateLimiterMemory, type RateLimiterAbstract } from 'rate-limiter-flexible';
import type { ServerOptions as SocketOptions } from 'socket.io';

import type { RateLimit } from '../config/rateLimits';

/** What server processes share, besides the database, in order to serve as one. */
export interface Cluster {
  socketOptions: Partial<SocketOptions>;
  createLimiter(limit: RateLimit, name: string): RateLimiterAbstract;
  /** Returns a function that runs `work` on every process. Its arguments travel as JSON. */
  everywhere<Args extends unknown[]>(
    name: string,
    work: (...args: Args) => void,
  ): (...args: Args) => void;
  /** Calls `listener` whenever events from another process may not have arrived. */
  onEventsLost(listener: () => void): void;
  close(): Promise<void>;
}

export const SINGLE_PROCESS: Cluster = {
  socketOptions: {},
  createLimiter: ({ count, seconds }) =>
    new RateLimiterMemory({ points: count, duration: seconds }),
  everywhere: (_name, work) => work,
  onEventsLost() {},
  async close() {},
};
