import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readExtract } from '../scripts/places/osm/extract';
import { createPlaceFinder } from '../src/modules/places/places.service';
import { readPlacesFile } from '../src/modules/places/placesFile';
import { withFile } from './support/cli';

// Made up, and converted with `osmium cat lucknow.opl -o lucknow.osm.pbf`.
const EXTRACT = path.join(__dirname, 'support/osm/lucknow.osm.pbf');

async function firstFor(text: string) {
  return createPlaceFinder(await readExtract(EXTRACT)).search(text)[0];
}

test("only India's named places of the wanted kinds are listed", async () => {
  expect((await readExtract(EXTRACT)).map(place => place.name)).toEqual([
    'Gomti Nagar',
    'Badshahnagar Railway Station',
    'Gomti Plaza Mall',
    'Indian Institute of Technology Kanpur',
  ]);
});

test('a locality is found in its city, and names its source', async () => {
  expect(await firstFor('Gomti Nagar, Lucknow')).toEqual({
    name: 'Gomti Nagar',
    city: 'Lucknow',
    state: 'Uttar Pradesh',
    lat: expect.closeTo(26.85),
    lng: expect.closeTo(81),
    is_from_osm: true,
  });
});

test('a campus that is a relation is found by its initials, at the centre of its ways', async () => {
  expect(await firstFor('IIT Kanpur')).toMatchObject({
    lat: expect.closeTo(26.51),
    lng: expect.closeTo(80.23),
  });
});

test("a way that runs over the extract's edge is placed by the nodes inside", async () => {
  expect(await firstFor('gomti plaza')).toMatchObject({
    lat: expect.closeTo(26.79),
    lng: expect.closeTo(80.99),
  });
});

test('a place is found by its Hindi name', async () => {
  expect((await firstFor('गोमती नगर')).name).toBe('Gomti Nagar');
});

test("a pin is named after the extract's place when that is nearer", async () => {
  const finder = createPlaceFinder(await readExtract(EXTRACT));

  expect(finder.nearest({ lat: 26.851, lng: 81.001 }).name).toBe('Gomti Nagar');
});

test.each([
  ['empty', ''],
  ['XML', '<?xml version="1.0"?><osm></osm>'],
  ['cut off', readFileSync(EXTRACT).subarray(0, -20)],
  ['damaged', readFileSync(EXTRACT).fill(7, 150, 200)],
])('an extract that is %s is refused', async (_, content) => {
  await expect(withFile(content, readExtract)).rejects.toThrow('not an .osm.pbf file');
});

test('the server reads the places that an extract gave', async () => {
  const places = await readExtract(EXTRACT);

  expect(await withFile(JSON.stringify(places), readPlacesFile)).toEqual(places);
});

test.each(['[{"name":', '[{"name":"Pune"}]', '{}'])(
  'a places file of %s is refused',
  async text => {
    await expect(withFile(text, readPlacesFile)).rejects.toThrow('PLACES_FILE must be');
  },
);
