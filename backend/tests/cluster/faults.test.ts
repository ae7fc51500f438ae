import { setTimeout as delay } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import { range, sumBy } from 'es-toolkit';

import { addPairs } from '../../bench/data';
import { queryAsOwner } from '../support/builders';
import { server } from '../support/server';
import {
  cluster,
  cutDatabaseConnections,
  killAndRestart,
  whileRedisIsDown,
  withCluster,
} from './support/cluster';
import { aReceiver, aSender } from './support/load';
import { eventually } from './support/programs';

const KILLS = Number(process.env.FAULT_KILLS ?? 2);
const MESSAGES = Number(process.env.FAULT_MESSAGES ?? 4000);
const PAIRS = 40;

withCluster(async () => ({ LOG_LEVEL: 'info' }));

/** Each pair has one phone on each process. */
async function openLines() {
  const pairs = await addPairs(server.database, PAIRS);

  return pairs.map(({ chatId, sender, receiver }, index) => ({
    chatId,
    sender: aSender(sender, chatId, cluster.processes[index % 2]),
    receiver: aReceiver(receiver, chatId, cluster.processes[(index + 1) % 2]),
  }));
}

/** Sends `count` messages, and lets `fault` strike when a third of them have gone. */
async function sendThrough(lines, fault, count: number) {
  let started = 0;
  let recovery;

  await Promise.all(
    lines.map(async ({ sender }) => {
      while (started < count) {
        if (++started === Math.ceil(count / 3)) recovery = fault();
        await sender.send();
      }
    }),
  );
  await recovery;
}

test(
  'through kills, cut connections and Redis restarts, each message is stored once and arrives once, in order',
  async () => {
    const lines = await openLines();

    for (const round of range(KILLS)) {
      const share = MESSAGES / KILLS;

      await sendThrough(lines, cutDatabaseConnections, share / 4);
      await sendThrough(lines, () => whileRedisIsDown(() => delay(500)), share / 4);
      await sendThrough(lines, () => killAndRestart(round % 2), share / 2);
    }

    for (const { chatId, sender, receiver } of lines) {
      const stored = await queryAsOwner(
        sql`select id from messages where conversation_id = ${chatId} order by revision`,
      );

      expect(stored.map(({ id }) => id)).toEqual(sender.acknowledged);
      await eventually(() => expect(receiver.received).toEqual(sender.acknowledged));
    }

    console.table({
      kills: KILLS,
      sends: sumBy(lines, ({ sender }) => sender.tries),
      acknowledged: sumBy(lines, ({ sender }) => sender.acknowledged.length),
      ...(await queryAsOwner(sql`select count(*)::int as stored from messages`))[0],
      received: sumBy(lines, ({ receiver }) => receiver.received.length),
    });
  },
  KILLS * 90_000,
);
