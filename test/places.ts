import { fillIn, tap } from './render';
import { aList } from './server';

const IN_BENGALURU = { city: 'Bengaluru', state: 'Karnataka' };

export const KORAMANGALA = { name: 'Koramangala', ...IN_BENGALURU, lat: 12.935, lng: 77.624 };
export const CHURCH_STREET = { name: 'Church Street', ...IN_BENGALURU, lat: 12.975, lng: 77.604 };
export const PUNE = { name: 'Pune', city: 'Pune', state: 'Maharashtra', lat: 18.52, lng: 73.855 };

const PLACES = [KORAMANGALA, CHURCH_STREET, PUNE];

export const PLACE_ROUTES = {
  'GET /places': ({ q }) => aList(PLACES.filter(place => place.name.startsWith(q))),
  'GET /places/nearest': ({ lat }) => PLACES.find(place => Math.abs(place.lat - lat) < 0.01),
};

/** Opens the picker with a button, and picks a place by search. */
export async function pickPlace(button: string | RegExp, { name }) {
  await tap(button);
  await fillIn('Search for a place', name);
  await tap(new RegExp(name));
}
