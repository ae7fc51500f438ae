import { kmBetween } from '../src/modules/places/geography';
import PLACES from '../src/modules/places/places.json';
import { aMember } from './support/builders';
import { KORAMANGALA } from './support/rides';
import { withServer } from './support/server';

withServer();

async function get(path: string, query) {
  return (await aMember()).http.get(path).query(query);
}

async function search(q: string, near?) {
  return (await get('/places', { q, ...near })).body.items;
}

test('a place comes with its city, state and position', async () => {
  const [place] = await search('Koramangala');

  expect(place).toEqual({
    name: 'Koramangala',
    city: 'Bengaluru',
    state: 'Karnataka',
    ...KORAMANGALA,
  });
});

test.each([
  ['case and spaces', '  hauz   KHAS ', 'Hauz Khas'],
  ['dots', 'H.S.R. Layout', 'HSR Layout'],
  ['a curly apostrophe', 'St. Teresa’s College', "St Teresa's College"],
  ['a short form', 'brigade rd', 'Brigade Road'],
  ['initials', 'igi airport', 'Indira Gandhi International Airport'],
  ['a space too many', 'Indira Nagar', 'Indiranagar'],
  ['a space too few', 'vimannagar', 'Viman Nagar'],
  ['an unfinished word', 'connau', 'Connaught Place'],
  ['an old name', 'Bangalore', 'Bengaluru'],
  ['an old name', 'Bombay', 'Mumbai'],
  ['an old name', 'Gurgaon', 'Gurugram'],
  ["a city's old name", 'bangalore airport', 'Kempegowda International Airport'],
  ['Devanagari', 'मुंबई', 'Mumbai'],
  ['Devanagari for an English-only name', 'चांदनी चौक', 'Chandni Chowk'],
  ['Devanagari with a nukta', 'गाज़ियाबाद', 'Ghaziabad'],
  ['English words in Devanagari', 'दिल्ली एयरपोर्ट', 'Indira Gandhi International Airport'],
  ['a missing letter', 'hydrabad', 'Hyderabad'],
  ['two wrong letters', 'marathalli', 'Marathahalli'],
  ['swapped letters', 'pnue', 'Pune'],
  ['a whole address', 'Koramangala, Bengaluru, Karnataka 560034, India', 'Koramangala'],
  ['a flat number', 'Flat 302, HSR Layout', 'HSR Layout'],
  ['a direction', 'near Powai lake', 'Powai'],
  ['more detail than the list has', 'Jayanagar 4th Block', 'Jayanagar'],
])('search forgives %s: "%s" finds %s', async (_what, text, name) => {
  expect((await search(text))[0].name).toBe(name);
});

test.each([
  ['MG Road Lucknow', 'Lucknow'],
  ['IIT Kanpur', 'Kanpur'],
  ['Gomti Nagar, Lucknow', 'Lucknow'],
  ['Lucknow Gomti Nagar', 'Lucknow'],
  ['MG Road Lucknw', 'Lucknow'],
  ['एमजी रोड लखनऊ', 'Lucknow'],
  ['Hazratganj, Lucknow, Uttar Pradesh 226001', 'Lucknow'],
  ['MG Road Delhi', 'Delhi'],
  ['BITS Pilani', 'Pilani'],
  ['Udupi bus stand', 'Udupi'],
])('"%s" is not listed, so it gives %s as not exact', async (text, name) => {
  expect((await search(text, KORAMANGALA))[0]).toMatchObject({ name, is_inexact: true });
});

test.each([
  ['MG Road Kochi', 'Kochi'],
  ['mg road beng', 'Bengaluru'],
  ['Saket, New Delhi', 'Delhi'],
  ['IIT Bombay', 'Mumbai'],
  ['Kalyani Nagar', 'Pune'],
  ['Panaji, Goa', 'Panaji'],
])('"%s" gives the very place in %s', async (text, city) => {
  const [place] = await search(text, KORAMANGALA);

  expect([place.city, place.is_inexact]).toEqual([city, undefined]);
});

test('a state that was typed is honoured', async () => {
  expect((await search('Udaipur, Tripura'))[0].state).toBe('Tripura');
});

test.each(['Gomti Nagar', 'Mysore Road', 'Kalyani Sweets'])(
  '"%s" does not give a far town that shares a word',
  async text => {
    expect(await search(text, KORAMANGALA)).toEqual([]);
  },
);

test('of two towns with one name, the larger comes first', async () => {
  expect((await search('Udaipur'))[0].state).toBe('Rajasthan');
});

test('a town nearby comes before a larger one far away', async () => {
  const agartala = { lat: 23.83, lng: 91.28 };

  expect((await search('Udaipur', agartala))[0].state).toBe('Tripura');
});

test.each(['zzzzqqq', '%', '', '🛺'])('"%s" finds nothing', async text => {
  expect(await search(text)).toEqual([]);
});

test.each([
  ['a latitude without a longitude', { q: 'pune', lat: 18 }],
  ['a blank position', { q: 'pune', lat: '', lng: '' }],
  ['a latitude past the pole', { q: 'pune', lat: 91, lng: 73 }],
  ['over 100 characters', { q: 'a'.repeat(101) }],
])('a search with %s is refused', async (_what, query) => {
  expect((await get('/places', query)).body.error.code).toBe('invalid_input');
});

test('a point is named after the nearest place', async () => {
  const { body } = await get('/places/nearest', { lat: 12.979, lng: 77.642 });

  expect(body.name).toBe('Indiranagar');
});

test('a point far from every place has no name', async () => {
  expect((await get('/places/nearest', { lat: 15, lng: 68 })).status).toBe(404);
});

test('every listed place lies within 60 km of its city', () => {
  const towns = PLACES.filter(place => place.name === place.city);

  const strays = PLACES.filter(place => place.name !== place.city).filter(
    place => !towns.some(town => town.name === place.city && kmBetween(town, place) < 60),
  );

  expect(strays).toEqual([]);
});
