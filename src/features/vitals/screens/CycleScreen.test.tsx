import { screen } from '@testing-library/react-native';

import { fillIn, renderSignedIn, tap, wait } from '@test/render';
import { aList, aRefusal } from '@test/server';
import { aHealthServer, VITALS_TILE } from '@test/server/health';

const DECEMBER = { start_date: '2026-12-05', end_date: '2026-12-07' };
const JANUARY = { start_date: '2027-01-01', end_date: '2027-01-03', symptoms: ['cramps'] };

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 7, 12)));

async function openCycle(periods = []) {
  const server = aHealthServer({ cycle_tracking: true, periods });
  server.routes['GET /tiles'] = aList([VITALS_TILE]);

  await renderSignedIn({ server });
  await tap(/Vitals/);
  await tap(/Next period/);
  return server;
}

async function pickDate(field: RegExp, day: string) {
  await tap(field);
  await fillIn('Date picker', day);
}

function daysMarked(mark: string) {
  return screen
    .getAllByLabelText(new RegExp(`: ${mark}$`))
    .map(day => day.props.accessibilityLabel.split(':')[0]);
}

test('one period asks for more', async () => {
  await openCycle([JANUARY]);

  expect(screen.getByText('Log more cycles')).toBeVisible();
});

test('two periods give an estimate', async () => {
  await openCycle([DECEMBER, JANUARY]);

  expect(screen.getByText('Around 28 January')).toBeVisible();
  expect(screen.getByText(/is an estimate/)).toBeVisible();
});

test('the calendar marks logged and predicted days', async () => {
  await openCycle([DECEMBER, JANUARY]);

  expect(daysMarked('Period')).toEqual(['1 January', '2 January', '3 January']);
  expect(daysMarked('Predicted')).toEqual(['28 January', '29 January', '30 January']);
});

test('a recent period without an end runs up to today', async () => {
  await openCycle([{ start_date: '2027-01-05' }]);

  expect(daysMarked('Period')).toEqual(['5 January', '6 January', 'Today']);
});

test('a new period is on the calendar once it is saved', async () => {
  await openCycle();

  await tap('2 January');
  await pickDate(/Last day/, '2027-01-03');
  await tap('Save');

  expect(daysMarked('Period')).toEqual(['2 January', '3 January']);
});

test('an edit saves picked symptoms and one that is only typed', async () => {
  const server = await openCycle([JANUARY]);

  await tap('2 January: Period');
  await tap('Acne', 'checkbox');
  await fillIn('Another symptom', ' चक्कर ');
  await tap('Save');

  expect(server.health.logs).toMatchObject([{ ...JANUARY, symptoms: ['cramps', 'acne', 'चक्कर'] }]);
});

test('an end before the start is rejected at the field', async () => {
  await openCycle();

  await tap('Log a period');
  await pickDate(/Last day/, '2027-01-03');
  await tap('Save');

  expect(screen.getByText("The end can't be before the start.")).toBeVisible();
});

test('an overlap is explained at the field', async () => {
  const server = await openCycle();
  server.routes['POST /cycles'] = aRefusal('period_overlaps', { start_date: 'period_overlaps' });

  await tap('Log a period');
  await tap('Save');

  expect(screen.getByText(/overlap a period/)).toBeVisible();
});

test('a period is deleted after a question', async () => {
  const server = await openCycle([JANUARY]);
  await tap(/1 Jan – 3 Jan/);

  await tap('Delete period');
  await tap('Delete period');

  expect(server.health.logs).toEqual([]);
});

test('leaving with changes asks first', async () => {
  await openCycle();
  await tap('Log a period');
  await tap('Acne', 'checkbox');

  await tap('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('Log a period opens the one that is running', async () => {
  await openCycle([{ start_date: '2027-01-04' }]);

  await tap('Log a period');

  expect(screen.getByText('Edit period')).toBeVisible();
});

test('a period of 66 days is saved only after a question', async () => {
  const server = await openCycle();
  await tap('Log a period');
  await pickDate(/First day/, '2026-11-01');
  await pickDate(/Last day/, '2027-01-05');

  await tap('Save');
  expect(server.health.logs).toEqual([]);

  await tap('Yes, save it');
  expect(server.health.logs).toHaveLength(1);
});

test('logs deleted on another phone go from this one', async () => {
  const server = await openCycle([JANUARY]);

  server.health.logs = [];
  server.socket.push('health.cleared', {});
  await wait();

  expect(screen.queryByText('Cramps')).toBeNull();
});

test("a day's symptoms that are logged offline show at once, and are sent on reconnect", async () => {
  const server = await openCycle();
  server.goDown();

  await tap(/Log how you feel/);
  await tap('Cramps', 'checkbox');
  await tap('Save');
  expect(screen.getByText('Cramps')).toBeVisible();
  server.comeBack();
  await wait();

  expect(server.health.symptoms).toEqual([{ day: '2027-01-07', symptoms: ['cramps'] }]);
});
