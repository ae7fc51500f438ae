import { CLEARED_AT_HEADER } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { daysAgo } from '../dev/health';
import { aMember, itemsOf, queryAsOwner } from './support/builders';
import { aMemberWithHealthData, checkIn } from './support/health';
import { captureLogs } from './support/logs';
import { withServer } from './support/server';

withServer({ logger: captureLogs().logger });

async function rowCountsOf({ id }) {
  const [counts] = await queryAsOwner(sql`
    select (select count(*)::int from vital_entries where profile_id = ${id}) as vitals,
           (select count(*)::int from cycle_logs where profile_id = ${id}) as cycles`);

  return counts;
}

test('deleting health data removes every row of the member', async () => {
  const { asha } = await aMemberWithHealthData();

  await asha.http.delete('/health-data').expect(204);

  expect(await rowCountsOf(asha)).toEqual({ vitals: 0, cycles: 0 });
});

test("it leaves other members' rows", async () => {
  const { asha } = await aMemberWithHealthData();

  await (await aMember()).http.delete('/health-data').expect(204);

  expect(await rowCountsOf(asha)).toEqual({ vitals: 1, cycles: 1 });
});

test('a deletion that fails halfway removes nothing', async () => {
  const { asha, log } = await aMemberWithHealthData();
  await queryAsOwner(sql`create table pins (log_id uuid references cycle_logs)`);
  await queryAsOwner(sql`insert into pins values (${log.id})`);

  await asha.http.delete('/health-data').expect(500);

  expect(await rowCountsOf(asha)).toEqual({ vitals: 1, cycles: 1 });
});

test('cycle logs can be deleted without the check-ins', async () => {
  const { asha } = await aMemberWithHealthData();

  await asha.http.delete('/health-data/cycles').expect(204);

  expect(await rowCountsOf(asha)).toEqual({ vitals: 1, cycles: 0 });
});

test("the member's other phones are told of a deletion", async () => {
  const asha = await aMember();
  const otherPhone = await asha.connect();

  await asha.http.delete('/health-data');

  expect(await otherPhone.received('health.cleared')).toEqual([{}]);
});

test('a check-in made before the deletion is refused after it', async () => {
  const asha = await aMember();
  await asha.http.delete('/health-data');

  const { body } = await checkIn(asha, { health_cleared_at: null });

  expect(body.error.code).toBe('health_data_cleared');
});

test('a check-in made after the deletion is kept', async () => {
  const asha = await aMember();
  const health_cleared_at = (await asha.http.delete('/health-data')).get(CLEARED_AT_HEADER);

  await checkIn(asha, { health_cleared_at });

  expect(await itemsOf(asha, '/vitals')).toHaveLength(1);
});

test('check-ins that race the deletion do not outlive it', async () => {
  const asha = await aMember();
  const send = age => checkIn(asha, { health_cleared_at: null }, daysAgo(age));

  await Promise.all([
    ...range(0, 8).map(send),
    asha.http.delete('/health-data'),
    ...range(8, 16).map(send),
  ]);

  expect(await rowCountsOf(asha)).toEqual({ vitals: 0, cycles: 0 });
});
