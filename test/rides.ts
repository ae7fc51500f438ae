import { RidesScreen } from '@features/rides';

import { CHURCH_STREET, KORAMANGALA, pickPlace, PLACE_ROUTES } from './places';
import { renderAlone } from './render';
import { aList, aServer } from './server';

export const ROUTE = 'POST /rides/quotes';

export const REPORT = 'PUT /rides/fare-report';

export const BIKE = {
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
export const AUTO = {
  ...BIKE,
  product: 'Auto',
  vehicle: 'auto',
  fare_min: 115,
  fare_max: 165,
  basis: 'official',
  tariff_fare: 119,
};
export const COMPARISON = { ...aList([BIKE, AUTO]), distance_km: 6.6, city: 'Bengaluru' };

export async function compare(answer = COMPARISON) {
  const shown = await renderAlone(RidesScreen, {
    server: aServer({ ...PLACE_ROUTES, [ROUTE]: answer, [REPORT]: {} }),
  });
  await pickPlace(/Where from/, KORAMANGALA);
  await pickPlace(/Where to/, CHURCH_STREET);

  return shown;
}
