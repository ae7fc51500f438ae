import { daysAgo } from '../dev/health';
import { aMember, itemsOf } from './support/builders';
import { aCycleTracker, aMemberWithHealthData, DAY, logPeriod } from './support/health';
import { withServer } from './support/server';

withServer();

test('a period is refused before the member opts in', async () => {
  expect((await logPeriod(await aMember())).body.error.code).toBe('cycle_tracking_off');
});

test('after opting in, a period is logged with its symptoms', async () => {
  const asha = await aMember();
  const symptoms = ['cramps', 'सिरदर्द', '{"a", b}'];
  await asha.http.patch('/me').send({ cycle_tracking: true });

  await logPeriod(asha, { symptoms });

  expect(await itemsOf(asha, '/cycles')).toMatchObject([
    { start_date: DAY, end_date: null, symptoms },
  ]);
});

test('one log predicts nothing', async () => {
  const { asha } = await aMemberWithHealthData();

  expect((await asha.http.get('/cycles')).body.predicted_start).toBeNull();
});

test('two logs predict the next start', async () => {
  const asha = await aCycleTracker();
  await logPeriod(asha, { start_date: '2025-01-01' });
  await logPeriod(asha, { start_date: '2025-01-31' });

  expect((await asha.http.get('/cycles')).body.predicted_start).toBe('2025-03-02');
});

test.each([
  [{ end_date: '2025-03-09' }, { end_date: 'end_before_start' }],
  [{ start_date: daysAgo(-2) }, { start_date: 'future_date' }],
  [{ end_date: daysAgo(-2) }, { end_date: 'future_date' }],
  [{ symptoms: [' '] }, { 'symptoms.0': 'invalid_symptom' }],
  [{ symptoms: 7 }, { symptoms: 'invalid_input' }],
  [{ symptoms: [...'abcdefghijklmnopqrstu'] }, { symptoms: 'too_many_symptoms' }],
])('a period with %j is refused', async (fields, errors) => {
  const { body } = await logPeriod(await aCycleTracker(), fields);

  expect(body.error.fields).toEqual(errors);
});

test.each([
  ['2025-03-08', '2025-03-10'],
  ['2025-03-14', '2025-03-16'],
  ['2025-03-01', '2025-03-20'],
  ['2025-03-12', null],
])('%s to %s overlaps 10 to 14 March', async (start_date, end_date) => {
  const { asha } = await aMemberWithHealthData();

  const { body } = await logPeriod(asha, { start_date, end_date });

  expect(body.error.code).toBe('period_overlaps');
});

test.each([
  ['2025-03-19', 409],
  ['2025-03-20', 200],
])('after a start on 10 March with no end, one on %s gets %i', async (start_date, status) => {
  const asha = await aCycleTracker();
  await logPeriod(asha, { start_date: '2025-03-10', end_date: null });

  expect((await logPeriod(asha, { start_date, end_date: null })).status).toBe(status);
});

test('a period that is sent again gets its first log', async () => {
  const asha = await aCycleTracker();
  const { body: first } = await logPeriod(asha, { symptoms: ['cramps'] }).expect(200);

  const { body: second } = await logPeriod(asha, { symptoms: ['cramps'] });

  expect(second).toEqual(first);
});

test('of overlapping periods sent at once, one is kept', async () => {
  const asha = await aCycleTracker();
  const starts = ['2025-03-10', '2025-03-11', '2025-03-12', '2025-03-13'];

  await Promise.all(
    starts.map(start_date => logPeriod(asha, { start_date, end_date: '2025-03-14' })),
  );

  expect(await itemsOf(asha, '/cycles')).toHaveLength(1);
});

test('a log can be edited over its own days', async () => {
  const { asha, log } = await aMemberWithHealthData();
  const edited = { ...log, end_date: '2025-03-15', symptoms: ['acne'] };

  await asha.http.put(`/cycles/${log.id}`).send(edited);

  expect(await itemsOf(asha, '/cycles')).toEqual([edited]);
});

test('an edit cannot run into another period', async () => {
  const { asha, log } = await aMemberWithHealthData();
  await logPeriod(asha, { start_date: '2025-04-08' });

  const answer = await asha.http.put(`/cycles/${log.id}`).send({ ...log, end_date: '2025-04-08' });

  expect(answer.body.error.code).toBe('period_overlaps');
});

test('deleting a log leaves the others', async () => {
  const { asha, log } = await aMemberWithHealthData();
  const { body: other } = await logPeriod(asha, { start_date: '2025-04-08' });

  await asha.http.delete(`/cycles/${log.id}`).expect(204);

  expect(await itemsOf(asha, '/cycles')).toEqual([other]);
});

test('turning tracking off keeps the logs', async () => {
  const { asha, log } = await aMemberWithHealthData();

  await asha.http.patch('/me').send({ cycle_tracking: false }).expect(200);

  expect(await itemsOf(asha, '/cycles')).toEqual([log]);
});
