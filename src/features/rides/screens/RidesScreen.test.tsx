import { act, screen } from '@testing-library/react-native';

import { RIDE } from '@test/cards';
import { aDevice } from '@test/device';
import { anI18n, tap, wait } from '@test/render';
import { BIKE, compare, COMPARISON, ROUTE } from '@test/rides';
import { aRefusal } from '@test/server';

import { rideCard } from '../card';

test('a quote shows its fare range, arrival time and trip time', async () => {
  await compare();

  expect(screen.getAllByRole('link')[0]).toHaveTextContent(/₹65–90Arrives in ~4 min · 22 min trip/);
});

test('quotes are labelled as estimates, with their basis', async () => {
  await compare();

  expect(screen.getByText('About 6.6 km · Estimates')).toBeVisible();
  expect(screen.getByText(/Auto: from the official local tariff. Bike: from a typ/)).toBeVisible();
});

test('a vehicle filter keeps its own quotes', async () => {
  await compare();

  await tap('Auto', 'radio');

  expect(screen.getByRole('link')).toHaveTextContent(/Rapido Auto/);
});

test('a quote whose whole range is under the others is the lowest', async () => {
  await compare();

  expect(screen.getByRole('link', { name: /Lowest/ })).toHaveTextContent(/Rapido Bike/);
});

test.each([65, 80])(
  'no quote is the lowest when another starts at ₹%d, within its range',
  async fare_min => {
    await compare({ ...COMPARISON, items: [BIKE, { ...BIKE, provider: 'Ola', fare_min }] });

    expect(screen.queryByText('Lowest')).toBeNull();
  },
);

test('the official meter fare is shown as the reference', async () => {
  await compare();

  expect(screen.getByText('Auto ₹119')).toBeVisible();
});

test('a trip across the sea has a warning in place of the meter fare', async () => {
  await compare({ ...COMPARISON, crosses_sea: true });

  expect(screen.getByText(/crosses the sea/)).toBeVisible();
  expect(screen.queryByText('Auto ₹119')).toBeNull();
});

test('the drop is copied for a provider whose link cannot carry it', async () => {
  const { device } = await compare();

  await tap(/Rapido Bike/, 'link');

  expect(device.clipboard.copy).toHaveBeenCalledWith('Church Street, Bengaluru, Karnataka');
});

test('the clipboard is left alone when the link carries the trip', async () => {
  const { device } = await compare({ ...COMPARISON, items: [{ ...BIKE, android_package: null }] });

  await tap(/Rapido Bike/, 'link');

  expect(device.clipboard.copy).not.toHaveBeenCalled();
});

test('quotes that could not be refreshed show their age', async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 18, 42));
  const { device, server } = await compare();
  act(() => device.lifecycle.setState({ isInFront: false }));
  await wait(120_000);
  server.routes[ROUTE] = aRefusal('no_quotes');

  act(() => device.lifecycle.setState({ isInFront: true }));
  await wait(3000);

  expect(screen.getByText("Estimates from 6:42 pm. We couldn't refresh them.")).toBeVisible();
});

test("a drop at the member's own location is shown to them before it is shared", async () => {
  const { navigations } = await compare();
  await tap(/Church Street/);
  await tap('Use my location');

  await tap('Send to a chat');

  expect(screen.getByText(/This drop is your own location/)).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});

test('the chat picker names the very point that a card shares', () => {
  const { t } = anI18n(aDevice());

  expect(rideCard.shareNote(t, RIDE)).toContain('Church Street (12.97500, 77.60400)');
});

test("a tap opens the provider's app", async () => {
  const { device } = await compare();

  await tap(/Rapido Bike/, 'link');

  expect(device.links.openApp).toHaveBeenCalledWith({
    url: 'https://rapido.bike',
    android_package: 'com.rapido.passenger',
  });
});

test('swapping compares the trip back', async () => {
  const { server } = await compare();

  await tap('Swap pickup and drop');

  expect(server.received(ROUTE).at(-1)).toEqual({
    pickup: { lat: 12.975, lng: 77.604 },
    drop: { lat: 12.935, lng: 77.624, name: 'Koramangala' },
  });
});

test('when every provider fails it says so', async () => {
  await compare(aRefusal('no_quotes'));

  expect(screen.getByText('No quotes right now, try again')).toBeVisible();
});

test('Retry brings the quotes once providers answer', async () => {
  const { server } = await compare(aRefusal('no_quotes'));
  server.routes[ROUTE] = COMPARISON;

  await tap('Retry');

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test.each([
  ['same_place', /the same place/],
  ['outside_india', /only within India/],
  ['trip_too_long', /up to 100 km/],
])('a trip refused as %s gets its own message and no Retry', async (code, message) => {
  await compare(aRefusal(code));

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('offline it says so', async () => {
  const { server } = await compare();
  server.goDown();

  await tap('Swap pickup and drop');
  await wait(2000);

  expect(screen.getByText("You're offline")).toBeVisible();
});

test('the card for a chat holds the cheapest quote on screen, and nothing of the pickup', async () => {
  const { navigations } = await compare();

  await tap('Auto', 'radio');
  await tap('Send to a chat');

  expect(navigations[0].params.card).toEqual({ ...RIDE, fare_min: 115, fare_max: 165 });
});
