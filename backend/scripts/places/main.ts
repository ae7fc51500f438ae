import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { round } from 'es-toolkit';

import { kmBetween } from '../../src/modules/places/geography';
import { spellingOf, type ListedPlace } from '../../src/modules/places/names';
import { readAirports } from './airports';
import { readLandmarks } from './landmarks';
import { readTowns } from './towns';

const OUTPUT = path.join(__dirname, '../../src/modules/places/places.json');
const SAME_PLACE_KM = 15;

const towns = readTowns();
const landmarks = readLandmarks(towns);

function isNameOfNeighbour(name: string, place: ListedPlace, others: ListedPlace[]): boolean {
  return others.some(
    other => kmBetween(other, place) < SAME_PLACE_KM && spellingOf(other.name) === spellingOf(name),
  );
}

// GeoNames lists some neighbourhoods as towns. Our own row is kept, because it knows its city.
const places = [
  ...towns.filter(town => !isNameOfNeighbour(town.name, town, landmarks)),
  ...readAirports(towns),
  ...landmarks,
];

const lines = places.map(place =>
  JSON.stringify({
    ...place,
    lat: round(place.lat, 4),
    lng: round(place.lng, 4),
    size: Math.round(place.size),
    // "New Delhi" should find New Delhi, although GeoNames also has it as a name of Delhi.
    aliases: place.aliases.filter(alias => !isNameOfNeighbour(alias, place, places)),
  }),
);

writeFileSync(OUTPUT, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${places.length} places to ${OUTPUT}`);
