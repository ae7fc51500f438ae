import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { createAdapter } from '@socket.io/redis-adapter';
import { debounce, noop } from 'es-toolkit';
import { Redis } from 'ioredis';
import { RateLimiterRedis } from 'rate-limiter-flexible';

import { describeError, type Logger } from '../config/logger';
import { SINGLE_PROCESS, type Cluster } from './cluster';

const ANSWER_TIMEOUT_MS = 5000;
const CHECK_EVERY_MS = 60_000;
const RETRY_EVERY_MS = 500;

const CONNECTION = { socketTimeout: ANSWER_TIMEOUT_MS, retryStrategy: () => RETRY_EVERY_MS };

/** Drops an event that Redis cannot take. Socket.IO's adapter would leave the failure unhandled. */
class Publisher extends Redis {
  override publish(channel: string | Buffer, event: string | Buffer): Promise<number> {
    return super.publish(channel, event).catch(() => 0);
  }
}

export async function joinRedisCluster(url: string, logger: Logger): Promise<Cluster> {
  const processId = randomUUID();
  const subscriber = new Redis(url, { ...CONNECTION, maxRetriesPerRequest: null });
  // Nothing waits for a Redis that is away, so no request hangs and no backlog builds up.
  const publisher = new Publisher(url, {
    ...CONNECTION,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
  });

  for (const connection of [publisher, subscriber]) {
    connection.on('error', error => logger.warn('redis connection lost', describeError(error)));
  }
  await Promise.all([once(publisher, 'ready'), once(subscriber, 'ready')]);

  const everywhere: Cluster['everywhere'] = (name, work) => {
    const channel = `tapri:${name}`;

    void subscriber.subscribe(channel);
    subscriber.on('message', (from, text) => {
      if (from !== channel) return;

      const [senderId, args] = JSON.parse(text) as [string, Parameters<typeof work>];
      if (senderId !== processId) work(...args);
    });

    return (...args) => {
      void publisher.publish(channel, JSON.stringify([processId, args]));
      work(...args);
    };
  };

  const lossListeners: (() => void)[] = [];
  // Processes find Redis again one after another, and one report covers them all.
  const reportLoss = debounce(
    () => lossListeners.forEach(listener => listener()),
    2 * RETRY_EVERY_MS,
  );

  subscriber.on('ready', reportLoss);
  publisher.on('ready', everywhere('events-lost', reportLoss));

  // The pings find a connection that died silently, and report an outage that goes on.
  const checks = setInterval(() => {
    Promise.all([publisher.ping(), subscriber.ping()]).catch(reportLoss);
  }, CHECK_EVERY_MS);

  return {
    socketOptions: { adapter: createAdapter(publisher, subscriber, { key: 'tapri' }) },
    everywhere,
    onEventsLost: listener => lossListeners.push(listener),

    createLimiter: (limit, name) =>
      new RateLimiterRedis({
        storeClient: publisher,
        keyPrefix: `tapri:${name}`,
        points: limit.count,
        duration: limit.seconds,
        insuranceLimiter: SINGLE_PROCESS.createLimiter(limit, name),
      }),

    async close() {
      clearInterval(checks);
      await Promise.all([publisher.quit(), subscriber.quit()]).catch(noop);
    },
  };
}
