import { sql } from 'drizzle-orm';

import { aFriendOf, aMember, itemsOf } from './support/builders';
import { aCycleTracker, DAY, logSymptoms } from './support/health';
import { withServer } from './support/server';

withServer();

async function aMemberWithCramps() {
  const asha = await aCycleTracker();
  await logSymptoms(asha, ['cramps']).expect(204);

  return asha;
}

test("a day's new symptoms replace its old ones", async () => {
  const asha = await aMemberWithCramps();

  await logSymptoms(asha, ['acne']);

  expect(await itemsOf(asha, '/symptoms')).toEqual([{ day: DAY, symptoms: ['acne'] }]);
});

test('a day with none is forgotten', async () => {
  const asha = await aMemberWithCramps();

  await logSymptoms(asha, []);

  expect(await itemsOf(asha, '/symptoms')).toEqual([]);
});

test('they need cycle tracking', async () => {
  const { body } = await logSymptoms(await aMember());

  expect(body.error.code).toBe('cycle_tracking_off');
});

test.each(['/health-data', '/health-data/cycles'])('DELETE %s takes them too', async path => {
  const asha = await aMemberWithCramps();

  await asha.http.delete(path);

  expect(await itemsOf(asha, '/symptoms')).toEqual([]);
});

test('those that a phone queued before a deletion are refused', async () => {
  const asha = await aCycleTracker();
  await asha.http.delete('/health-data');

  const { body } = await logSymptoms(asha, ['cramps'], { health_cleared_at: null });

  expect(body.error.code).toBe('health_data_cleared');
});

test('a friend cannot read them', async () => {
  const bilal = await aFriendOf(await aMemberWithCramps());

  expect(await bilal.query(sql`select * from symptom_days`)).toEqual([]);
});
