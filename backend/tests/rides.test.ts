import { rideComparisonSchema } from '@tapri/contract';

import { RIDE_PROVIDERS } from '../src/modules/rides/providers';
import { ola } from '../src/modules/rides/providers/ola';
import { uber } from '../src/modules/rides/providers/uber';
import { compareRides } from '../src/modules/rides/rides.service';
import { planTrip } from '../src/modules/rides/trip';
import { aMember } from './support/builders';
import { captureLogs } from './support/logs';
import { CHURCH_STREET, failing, KORAMANGALA } from './support/rides';
import { withServer } from './support/server';

const TRIP = { pickup: KORAMANGALA, drop: CHURCH_STREET, depart_at: '2027-01-07T12:00:00+05:30' };
const COLABA = { lat: 18.915, lng: 72.826 };
const DADAR = { lat: 19.018, lng: 72.843 };
const BANDRA = { lat: 19.06, lng: 72.836 };
const { logger, logText } = captureLogs();

withServer({ logger });

async function ask(changes = {}) {
  const asha = await aMember();

  return (await asha.http.post('/rides/quotes').send({ ...TRIP, ...changes })).body;
}

async function autoOf(provider: string, changes = {}) {
  const { items } = await ask(changes);

  return items.find(quote => quote.provider === provider && quote.vehicle === 'auto');
}

function providersIn({ items }) {
  return new Set(items.map(quote => quote.provider));
}

test('quotes are sorted by their lowest fare', async () => {
  const fares = rideComparisonSchema.parse(await ask()).items.map(quote => quote.fare_min);

  expect(fares).toEqual(fares.toSorted((one, other) => one - other));
});

test('the distance is by road, a third more than the straight 4.95 km', async () => {
  expect((await ask()).distance_km).toBe(6.6);
});

test("a metered quote is a range around the tariff's ₹119", async () => {
  expect(await autoOf('Namma Yatri')).toMatchObject({
    fare_min: 115,
    fare_max: 140,
    tariff_fare: 119,
    eta_min: 5,
    trip_min: 22,
    basis: 'official',
    is_night_rate: false,
  });
});

test('surge pricing widens the range upwards', async () => {
  expect(await autoOf('Uber')).toMatchObject({ fare_min: 115, fare_max: 165 });
});

test("night rates and traffic follow India's clock", async () => {
  const quote = await autoOf('Namma Yatri', { depart_at: '2027-01-07T16:30:00.000Z' });

  expect(quote).toMatchObject({ fare_min: 175, trip_min: 16, is_night_rate: true });
});

test.each([
  ['Bengaluru', 12.97, 77.59, ['Namma Yatri', 'inDrive', 'Quick Ride', 'Meru']],
  ['Kolkata', 22.55, 88.35, ['Yatri Sathi', 'inDrive', 'Quick Ride', 'Meru']],
  ['Gurugram', 28.46, 77.03, ['Bharat Taxi', 'inDrive', 'Quick Ride', 'Meru']],
  ['Mysuru', 12.3, 76.64, ['Namma Yatri']],
  ['Surat', 21.19, 72.83, ['Bharat Taxi']],
  ['Srinagar', 34.08, 74.8, []],
])('%s gets only the providers that operate there', async (_city, lat, lng, local) => {
  const comparison = await ask({ pickup: { lat, lng }, drop: { lat: lat + 0.04, lng } });

  expect(providersIn(comparison)).toEqual(new Set(['Uber', 'Ola', 'Rapido', ...local]));
});

test.each([
  ['from south Mumbai', DADAR, BANDRA, false],
  ['into south Mumbai', BANDRA, DADAR, false],
  ["in Mumbai's suburbs", BANDRA, { lat: 19.119, lng: 72.847 }, true],
])('a trip %s has autos only where they may go', async (_where, pickup, drop, hasAutos) => {
  const { items } = await ask({ pickup, drop });

  expect(items.some(quote => quote.vehicle === 'auto')).toBe(hasAutos);
});

test.each([
  ['Saket', 'official', 28.524, 77.206],
  ['Gurugram', 'assumed', 28.495, 77.089],
  ['Noida', 'assumed', 28.57, 77.322],
])('a fare from %s is %s', async (_where, basis, lat, lng) => {
  const trip = { pickup: { lat, lng }, drop: { lat: 28.63, lng: 77.22 } };

  expect((await autoOf('Uber', trip)).basis).toBe(basis);
});

test.each([
  ['Alibag', true, { lat: 18.648, lng: 72.876 }],
  ['Dadar', false, DADAR],
])('from Colaba to %s, crossing the sea is %s', async (_where, crossesSea, drop) => {
  expect((await ask({ pickup: COLABA, drop })).crosses_sea).toBe(crossesSea);
});

test("Uber's link carries the trip, with the drop's name as text", async () => {
  const { deep_link } = await autoOf('Uber', { drop: { ...CHURCH_STREET, name: 'चाय & Co #1' } });

  expect(Object.fromEntries(new URL(deep_link).searchParams)).toEqual({
    action: 'setPickup',
    'pickup[latitude]': '12.935',
    'pickup[longitude]': '77.624',
    'dropoff[latitude]': '12.975',
    'dropoff[longitude]': '77.604',
    'dropoff[nickname]': 'चाय & Co #1',
  });
});

test("Ola's link carries the trip", async () => {
  expect((await autoOf('Ola')).deep_link).toBe(
    'https://book.olacabs.com/?lat=12.935&lng=77.624&drop_lat=12.975&drop_lng=77.604',
  );
});

test.each([
  ['the same place twice', { drop: KORAMANGALA }, 'same_place'],
  ['a drop in Kathmandu', { drop: { lat: 27.7, lng: 85.32 } }, 'outside_india'],
  ['a pickup in Lahore', { pickup: { lat: 31.55, lng: 74.34 } }, 'outside_india'],
  ['a drop in Mumbai', { drop: { lat: 19.07, lng: 72.88 } }, 'trip_too_long'],
  ['a time without a zone', { depart_at: '2027-01-07T22:00:00' }, 'invalid_input'],
  ['no drop', { drop: undefined }, 'invalid_input'],
])('%s is refused', async (_what, changes, code) => {
  expect((await ask(changes)).error.code).toBe(code);
});

test('a trip is not logged', async () => {
  await ask();

  expect(logText()).toContain('/rides/quotes');
  expect(logText()).not.toContain('77.624');
});

describe('when providers fail', () => {
  afterEach(() => jest.useRealTimers());

  test('the others still list', async () => {
    const comparison = await compareRides(
      { logger, rideProviders: [failing(ola), uber] },
      planTrip(TRIP),
      [],
    );

    expect(providersIn(comparison)).toEqual(new Set(['Uber']));
  });

  test('one that never answers is skipped', async () => {
    jest.useFakeTimers();
    const silent = { ...ola, quote: () => new Promise(() => {}) };

    const comparing = compareRides({ logger, rideProviders: [silent, uber] }, planTrip(TRIP), []);
    await jest.advanceTimersByTimeAsync(3000);

    expect(providersIn(await comparing)).toEqual(new Set(['Uber']));
  });

  test('all of them failing says so', async () => {
    const comparing = compareRides(
      { logger, rideProviders: RIDE_PROVIDERS.map(failing) },
      planTrip(TRIP),
      [],
    );

    await expect(comparing).rejects.toThrow('No quotes right now, try again');
  });
});
