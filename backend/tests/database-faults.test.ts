import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { Client } from 'pg';

import { createScratchDatabase } from '../dev/databases';
import { openDatabase } from '../src/db/database';
import { aMember } from './support/builders';
import { anonymous } from './support/clients';
import { captureLogs } from './support/logs';
import { server, withServer } from './support/server';

withServer({ logger: captureLogs().logger });

test('servers that start together all find the database migrated', async () => {
  const scratch = await createScratchDatabase();
  const start = () => openDatabase(scratch.url, server.logger).then(database => database.close());

  const starts = await Promise.allSettled(range(3).map(start));
  await scratch.drop();

  expect(starts.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('connections that break as their transactions begin are replaced', async () => {
  const asha = await aMember();
  const { query } = Client.prototype;
  const breakOnBegin = jest.spyOn(Client.prototype, 'query').mockImplementation(function (
    ...parts
  ) {
    return parts[0].text === 'begin'
      ? query.call(this, 'select pg_terminate_backend(pg_backend_pid())')
      : query.apply(this, parts);
  });

  await Promise.allSettled(range(50).map(() => asha.query(sql`select 1`)));
  breakOnBegin.mockRestore();

  const tries = await Promise.allSettled(range(50).map(() => asha.query(sql`select 1`)));
  expect(tries.at(-1).status).toBe('fulfilled');
});

test('a server whose database fails is alive but not ready', async () => {
  jest.spyOn(server.database.asOwner, 'execute').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  const answers = [await anonymous().get('/healthz'), await anonymous().get('/readyz')];

  expect(answers.map(answer => answer.status)).toEqual([204, 503]);
});
