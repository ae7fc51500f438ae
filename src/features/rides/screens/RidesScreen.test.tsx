import { screen } from '@testing-library/react-native';

import { RIDE } from '@test/cards';
import { CHURCH_STREET, KORAMANGALA, pickPlace, PLACE_ROUTES } from '@test/places';
import { renderAlone, tap, wait } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';

import { RidesScreen } from './RidesScreen';

const ROUTE = 'POST /rides/quotes';

const BIKE = {
  provider: 'Rapido',
  product: 'Bike',
  vehicle: 'bike',
  fare_min: 65,
  fare_max: 90,
  eta_min: 4,
  trip_min: 22,
  basis: 'assumed',
  is_night_rate: false,
  deep_link: 'https://rapido.bike',
  android_package: 'com.rapido.passenger',
};
const AUTO = {
  ...BIKE,
  product: 'Auto',
  vehicle: 'auto',
  fare_min: 115,
  fare_max: 165,
  basis: 'official',
};
const COMPARISON = { ...aList([BIKE, AUTO]), distance_km: 6.6 };

async function compare(answer = COMPARISON) {
  const shown = await renderAlone(RidesScreen, {
    server: aServer({ ...PLACE_ROUTES, [ROUTE]: answer }),
  });
  await pickPlace(/Where from/, KORAMANGALA);
  await pickPlace(/Where to/, CHURCH_STREET);

  return shown;
}

test('a quote shows its fare range, arrival time and trip time', async () => {
  await compare();

  expect(screen.getAllByRole('link')[0]).toHaveTextContent(/₹65–90Arrives in ~4 min · 22 min trip/);
});

test('quotes are labelled as estimates, with their basis', async () => {
  await compare();

  expect(screen.getByText('About 6.6 km · Estimates')).toBeVisible();
  expect(screen.getByText(/Auto: from the official local tariff. Bike: from a typ/)).toBeVisible();
});

test('a vehicle filter keeps its own quotes and marks their lowest', async () => {
  await compare();

  await tap('Auto', 'radio');

  expect(screen.getByRole('link')).toHaveTextContent(/Rapido Auto.*Lowest/);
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
