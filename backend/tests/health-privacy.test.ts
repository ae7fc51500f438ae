import { sql } from 'drizzle-orm';

import { aFriendOf, aMember, itemsOf, queryAsOwner } from './support/builders';
import { aCycleTracker, aMemberWithHealthData, checkIn, logPeriod } from './support/health';
import { captureLogs } from './support/logs';
import { openChannel } from './support/pushes';
import { withServer } from './support/server';
import { columnsHolding } from './support/tables';

const { logger, logText } = captureLogs();

withServer({ logger });

describe.each([
  ['a friend', owner => aFriendOf(owner, { cycle_tracking: true })],
  ['a moderator', () => aMember({ role: 'moderator', cycle_tracking: true })],
])('%s', (_who, anOutsiderTo) => {
  let asha, log, outsider;

  beforeEach(async () => {
    ({ asha, log } = await aMemberWithHealthData());
    outsider = await anOutsiderTo(asha);
  });

  test.each(['/vitals', '/cycles'])("finds nothing of the member's at %s", async path => {
    expect(await itemsOf(outsider, `${path}?profile_id=${asha.id}`)).toEqual([]);
  });

  test.each(['put', 'delete'])("cannot %s the member's cycle log", async method => {
    const answer = await outsider.http[method](`/cycles/${log.id}`).send(log);

    expect(answer.status).toBe(404);
  });

  test("cannot write in the member's name", async () => {
    const { body: entry } = await checkIn(outsider, { profile_id: asha.id });
    const { body: period } = await logPeriod(outsider, { profile_id: asha.id });

    expect([entry.profile_id, period.profile_id]).toEqual([outsider.id, outsider.id]);
  });

  test("sees no health setting on the member's profile", async () => {
    const { text } = await outsider.http.get(`/profiles/${asha.id}`).expect(200);

    expect(text).not.toMatch(/cycle_tracking|health_cleared_at/);
  });

  test.each([
    'select cycle_tracking from profiles',
    'select health_cleared_at from profiles',
    'select id from profiles where cycle_tracking',
  ])('is refused "%s"', async statement => {
    await expect(outsider.query(sql.raw(statement))).rejects.toThrow('permission denied');
  });

  test('reads only their own health settings through own_profile', async () => {
    expect(await outsider.query(sql`select id from own_profile()`)).toEqual([{ id: outsider.id }]);
  });

  test.each([
    'select * from vital_entries',
    'select * from cycle_logs',
    'update vital_entries set mood = 1 returning id',
    'update cycle_logs set end_date = null returning id',
    'delete from vital_entries returning id',
    'delete from cycle_logs returning id',
  ])('reaches no row with "%s"', async statement => {
    expect(await outsider.query(sql.raw(statement))).toEqual([]);
    expect(await asha.query(sql.raw(statement))).toHaveLength(1);
  });

  test('cannot insert a check-in for the member by query', async () => {
    const inserting = outsider.query(sql`
      insert into vital_entries (profile_id, day, sleep_h, mood, energy, water_glasses)
      values (${asha.id}, '2025-01-01', 1, 1, 1, 1)`);

    await expect(inserting).rejects.toThrow('row-level security');
  });

  test('cannot insert a period for the member by query', async () => {
    const inserting = outsider.query(sql`
      insert into cycle_logs (profile_id, start_date) values (${asha.id}, '2025-01-01')`);

    await expect(inserting).rejects.toThrow('row-level security');
  });
});

test.each(['/vitals', '/cycles'])('no HTTP cache may keep %s', async path => {
  const { headers } = await (await aMember()).http.get(path);

  expect(headers['cache-control']).toBe('no-store');
});

describe('a marker symptom, put through every health route,', () => {
  const MARKER = 'marker-symptom';
  let refusals, events, pushes, holders;

  async function sendFailingRequests(asha, log) {
    const { http } = asha;
    await queryAsOwner(sql`
      alter table cycle_logs add constraint fails_in_2020 check (start_date > '2020-12-31')`);
    const failsInDatabase = { start_date: '2020-01-01', symptoms: [MARKER] };

    return Promise.all([
      logPeriod(asha, { symptoms: [MARKER, 'acne'] }).expect(409),
      logPeriod(await aMember(), { symptoms: [MARKER] }).expect(403),
      logPeriod(asha, { start_date: MARKER, symptoms: [MARKER.repeat(9)] }).expect(400),
      logPeriod(asha, { symptoms: [MARKER.repeat(30_000)] }).expect(413),
      logPeriod(asha, failsInDatabase).expect(500),
      http.put(`/cycles/${log.id}`).send(failsInDatabase).expect(500),
      http.post('/cycles').type('json').send(`{"symptoms":[${MARKER}`).expect(400),
      http.delete(`/cycles/${MARKER}`).expect(400),
      http.get(`/vitals?from=${MARKER}`).expect(400),
      checkIn(asha, { mood: MARKER }).expect(400),
      checkIn(asha, {}, MARKER).expect(400),
    ]);
  }

  beforeAll(async () => {
    const asha = await aCycleTracker();
    const phone = await asha.connect();
    const channel = await openChannel(asha);
    [events, pushes] = [[], []];
    phone.socket.onAny((...event) => events.push(event));
    channel.socket.onAny((...push) => pushes.push(push));

    const { body: log } = await logPeriod(asha, { symptoms: [MARKER] }).expect(200);
    await asha.http.put(`/cycles/${log.id}`).send(log).expect(200);
    await checkIn(asha, { note: MARKER }).expect(200);
    for (const path of ['/cycles', '/vitals']) await asha.http.get(`${path}?${MARKER}`).expect(200);
    refusals = await sendFailingRequests(asha, log);
    holders = await columnsHolding(MARKER);

    for (const path of [`/cycles/${log.id}`, '/health-data/cycles', '/health-data']) {
      await asha.http.delete(path).send(log).expect(204);
    }
    await phone.received('health.cleared');
    await channel.received('friend_request');
  });

  test('is in no log line', () => {
    expect(logText()).toContain('fails_in_2020');
    expect(logText()).not.toContain(MARKER);
  });

  test('is in no error', () => {
    expect(refusals.map(answer => answer.text).join()).not.toContain(MARKER);
  });

  test('is in no push', () => {
    expect(pushes).not.toEqual([]);
    expect(JSON.stringify(pushes)).not.toContain(MARKER);
  });

  test('is in no socket event', () => {
    expect(events).not.toEqual([]);
    expect(JSON.stringify(events)).not.toContain(MARKER);
  });

  test('is in no job, nor any table but its own', () => {
    expect(holders).toEqual(['cycle_logs.symptoms']);
  });

  test('is in no table once it is deleted', async () => {
    expect(await columnsHolding(MARKER)).toEqual([]);
  });
});
