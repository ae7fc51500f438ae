import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { daysAgo, insertCheckIns } from '../dev/health';
import { aMember, itemsOf } from './support/builders';
import { CHECK_IN, checkIn, DAY } from './support/health';
import { server, withServer } from './support/server';

withServer();

const OFF_THE_SCALE = [
  ['sleep_h', -0.5, 'invalid_sleep'],
  ['sleep_h', 24.5, 'invalid_sleep'],
  ['sleep_h', 7.51, 'invalid_sleep'],
  ['mood', 0, 'invalid_mood'],
  ['mood', 6, 'invalid_mood'],
  ['energy', 0, 'invalid_energy'],
  ['energy', 6, 'invalid_energy'],
  ['water_glasses', -1, 'invalid_water'],
  ['water_glasses', 31, 'invalid_water'],
];

test('a check-in comes back under the day it was sent for', async () => {
  const asha = await aMember();

  await checkIn(asha);

  expect(await itemsOf(asha, '/vitals')).toMatchObject([{ ...CHECK_IN, day: DAY }]);
});

test('saving again updates the day', async () => {
  const asha = await aMember();
  await checkIn(asha);

  await checkIn(asha, { water_glasses: 9 });

  expect(await itemsOf(asha, '/vitals')).toMatchObject([{ water_glasses: 9 }]);
});

test.each([
  { sleep_h: 0, mood: 1, energy: 1, water_glasses: 0 },
  { sleep_h: 24, mood: 5, energy: 5, water_glasses: 30 },
])('the ends of the scales are allowed: %j', async fields => {
  expect((await checkIn(await aMember(), fields)).body).toMatchObject(fields);
});

test.each(OFF_THE_SCALE)('the API refuses %s of %d', async (measure, value, code) => {
  const { body } = await checkIn(await aMember(), { [measure]: value }).expect(400);

  expect(body.error.fields).toEqual({ [measure]: code });
});

test.each(OFF_THE_SCALE)('the database refuses %s of %d', async (measure, value) => {
  const asha = await aMember();
  await checkIn(asha);

  const writing = asha.query(sql`update vital_entries set ${sql.identifier(measure)} = ${value}`);

  await expect(writing).rejects.toThrow('check constraint');
});

test.each([
  [daysAgo(-2), 'future_date'],
  ['2025-02-30', 'invalid_date'],
  ['0000-01-01', 'invalid_date'],
])('the day %s is refused', async (day, code) => {
  const { body } = await checkIn(await aMember(), {}, day);

  expect(body.error.fields).toEqual({ day: code });
});

test('today is allowed in the time zone that reaches it first', async () => {
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Pacific/Kiritimati' });

  expect((await checkIn(await aMember(), {}, today)).body.day).toBe(today);
});

test('a range holds both of its ends, oldest first', async () => {
  const asha = await aMember();
  for (const date of [13, 12, 11, 10]) await checkIn(asha, {}, `2025-03-${date}`);

  const entries = await itemsOf(asha, '/vitals?from=2025-03-11&to=2025-03-12');

  expect(entries.map(entry => entry.day)).toEqual(['2025-03-11', '2025-03-12']);
});

test('a range that ends before it starts is refused', async () => {
  const { body } = await (await aMember()).http.get('/vitals?from=2025-03-12&to=2025-03-11');

  expect(body.error.fields).toEqual({ to: 'end_before_start' });
});

test('more than a year comes in pages', async () => {
  const asha = await aMember();
  await insertCheckIns(server.database, asha.id, range(400));

  const { body: first } = await asha.http.get('/vitals');
  const rest = await itemsOf(asha, `/vitals?cursor=${first.next_cursor}`);

  expect([first.items.length, rest.length]).toEqual([366, 34]);
});

test('a measure that was left untouched does not replace a stored one', async () => {
  const asha = await aMember();
  const real = { sleep_h: 5, mood: 1, energy: 1, water_glasses: 9 };
  await checkIn(asha, real);

  const { body } = await checkIn(asha, { untouched: ['sleep_h', 'water_glasses'] });

  expect(body).toMatchObject({ ...real, mood: CHECK_IN.mood, energy: CHECK_IN.energy });
});
