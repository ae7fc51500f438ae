import { kmBetween } from '../../src/modules/places/geography';
import { spellingOf, type ListedPlace } from '../../src/modules/places/names';
import { readAirports } from './airports';
import { readLandmarks } from './landmarks';
import { readTowns } from './towns';

const SAME_PLACE_KM = 15;

export function readBundledPlaces(): ListedPlace[] {
  const towns = readTowns();
  const landmarks = readLandmarks(towns);

  // GeoNames lists some neighbourhoods as towns. Our own row is kept, because it knows its city.
  const places = [
    ...towns.filter(town => !isNameOfNeighbour(town.name, town, landmarks)),
    ...readAirports(towns),
    ...landmarks,
  ];

  return places.map(place => ({
    ...place,
    // "New Delhi" should find New Delhi, although GeoNames also has it as a name of Delhi.
    aliases: place.aliases.filter(alias => !isNameOfNeighbour(alias, place, places)),
  }));
}

function isNameOfNeighbour(name: string, place: ListedPlace, others: ListedPlace[]): boolean {
  return others.some(
    other => kmBetween(other, place) < SAME_PLACE_KM && spellingOf(other.name) === spellingOf(name),
  );
}
