import { act, screen } from '@testing-library/react-native';

import { aPerson, BILAL } from '@test/builders';
import { aPlan } from '@test/cards';
import { openGroup } from '@test/chats';
import { fillIn, renderApp, tap, wait } from '@test/render';

const MINUTE_MS = 60_000;
const LAKE = { name: 'Ulsoor Lake', point: { lat: 12.9833, lng: 77.6199 } };

const openPlan = (card = aPlan(180), routes?) =>
  openGroup(chat => chat.write(BILAL, null, { card }), routes);

async function openAttachMenu() {
  const shown = await openGroup(chat => chat.write(BILAL, 'bored'));
  await tap('Attach');

  return shown;
}

async function fillInPlan(day) {
  const shown = await openAttachMenu();
  await tap('Plan');
  await fillIn("What's the plan?", 'Trek');
  await tap(/^Day/);
  await fillIn('Date picker', day);
  await tap(/^Time/);
  await fillIn('Time picker', '06:40');

  return shown;
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 17, 15)));

test('"Chai in 10?" is a plan in one tap, and its author is in', async () => {
  await openAttachMenu();

  await tap('Chai in 10?');
  await wait();

  expect(screen.getByText('5:25 pm')).toBeVisible();
  expect(screen.getByRole('radio', { name: "I'm in" })).toBeChecked();
});

test('an author who is no longer in the chat is not coming', async () => {
  await openGroup(chat => chat.write(aPerson('Dev Shah'), null, { card: aPlan(180) }));

  expect(screen.getByText('Nobody is in yet')).toBeVisible();
});

test('a plan has the day, the time and the place that were chosen', async () => {
  await fillInPlan('2027-01-10');

  await fillIn('Where? (optional)', 'Back gate');
  await tap('Send plan');

  expect(screen.getByText('Sunday, 6:40 am · Back gate')).toBeVisible();
});

test('a time that has passed is refused', async () => {
  await fillInPlan('2027-01-08');

  await tap('Send plan');

  expect(screen.getByText('Pick a time between now and a year ahead.')).toBeVisible();
});

test('saying "I\'m in" sets reminders, also offline', async () => {
  const plan = aPlan(180);
  const { server, device } = await openPlan(plan);
  server.goDown();

  await tap("I'm in", 'radio');

  const leads = device.notifications.scheduled().map(({ at }) => Date.parse(plan.starts_at) - at);
  expect(leads).toEqual([30 * MINUTE_MS, 2 * MINUTE_MS]);
});

test.each([
  ['a change of mind', () => tap("Can't", 'radio')],
  [
    'the plan being called off',
    ({ chat, message }) => act(async () => chat.change(message, { closed: true })),
  ],
])('%s takes the reminders back', async (_name, drop) => {
  const scene = await openPlan();
  await tap("I'm in", 'radio');

  await drop(scene);
  await wait();

  expect(scene.device.notifications.scheduled()).toEqual([]);
});

test('a phone in a pocket drops the reminders of a plan that was called off while it was offline', async () => {
  const { server, device, chat, message } = await openPlan();
  await tap("I'm in", 'radio');
  act(() => device.lifecycle.setState({ isInFront: false }));
  server.goDown();
  chat.change(message, { closed: true });

  server.comeBack();
  await wait();

  expect(device.notifications.scheduled()).toEqual([]);
});

test('a plan with a point shows the forecast for its hour', async () => {
  const hourIn = (minutes, condition) => ({
    time: aPlan(minutes).starts_at,
    condition,
    is_day: true,
    temperature_c: 22,
    feels_like_c: null,
    rain_percent: 70,
    humidity_percent: null,
    wind_kmh: null,
  });
  const [current, ...hours] = [hourIn(-15, 'clear'), hourIn(165, 'rain'), hourIn(225, 'fog')];

  await openPlan(aPlan(180, { place: LAKE }), {
    'GET /weather': { current, hours, utc_offset_s: 19_800, updated_at: current.time },
  });
  await wait();

  expect(screen.getByText('22° · Rain · 70% chance of rain')).toBeVisible();
});

test('a plan with a point opens Ride Compare with it as the drop', async () => {
  await openPlan(aPlan(180, { place: LAKE }));

  await tap('Compare rides');

  expect(screen.getByText('Ulsoor Lake')).toBeVisible();
});

test('a plan that is over takes no answer', async () => {
  await openPlan(aPlan(-61));

  expect(screen.queryByRole('radio', { name: "I'm in" })).toBeNull();
});

test('Home shows the next plan after a restart offline', async () => {
  const { server, device } = await openPlan();
  await wait(2000);
  server.goDown();

  await renderApp({ server, device });

  expect(screen.getByText('8:15 pm · Goa Plan')).toBeVisible();
});
