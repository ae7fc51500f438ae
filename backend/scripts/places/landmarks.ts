import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { pointQuerySchema } from '@tapri/contract';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';

import { spellingOf, type ListedPlace } from '../../src/modules/places/names';

const FOLDER = path.join(__dirname, 'landmarks');
const SHARE_OF_CITY_SIZE = 0.02;

const rowsSchema = z.array(
  pointQuerySchema.extend({ name: z.string(), aliases: z.string().optional() }),
);

/**
 * Our own localities, stations, campuses, tech parks and malls, in a file for each city.
 * A language model wrote them, and their positions are approximate.
 */
export function readLandmarks(towns: ListedPlace[]): ListedPlace[] {
  return readdirSync(FOLDER).flatMap(file => {
    const spelling = spellingOf(path.basename(file, '.csv'));
    const city = towns.find(town => spellingOf(town.name) === spelling);
    if (!city) throw new Error(`${file} is not named after a listed town.`);

    const rows = parse(readFileSync(path.join(FOLDER, file)), {
      bom: true,
      columns: true,
      relaxColumnCountLess: true,
      skipEmptyLines: true,
    });

    return rowsSchema.parse(rows).map(({ name, lat, lng, aliases }) => ({
      name,
      city: city.name,
      state: city.state,
      lat,
      lng,
      size: city.size * SHARE_OF_CITY_SIZE,
      aliases: aliases ? aliases.split('|') : [],
    }));
  });
}
