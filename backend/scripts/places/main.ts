import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Command } from 'commander';
import { round } from 'es-toolkit';

import { parsePath } from '../../src/cli/arguments';
import { exitWithReason } from '../../src/exit';
import type { ListedPlace } from '../../src/modules/places/names';
import { readBundledPlaces } from './bundled';
import { traceCoast } from './coast';
import { readExtract } from './osm/extract';

const MODULE = path.join(__dirname, '../../src/modules/places');

async function build(extract: string | undefined, { out }: { out: string }): Promise<void> {
  if (extract) {
    await writePlaces(out, await readExtract(extract));
    console.log('Set PLACES_FILE to it. The data is © OpenStreetMap contributors, under the ODbL.');
    return;
  }

  await writePlaces(path.join(MODULE, 'places.json'), readBundledPlaces());
  await writeRows(path.join(MODULE, 'coast.json'), traceCoast());
}

async function writePlaces(file: string, places: ListedPlace[]): Promise<void> {
  const rounded = places.map(place => ({
    ...place,
    lat: round(place.lat, 4),
    lng: round(place.lng, 4),
    size: Math.max(1, Math.round(place.size)),
  }));

  await writeRows(file, rounded);
  console.log(`Wrote ${places.length} places to ${file}`);
}

/** A server that starts meanwhile reads the old file or the new one, and never half of one. */
async function writeRows(file: string, rows: unknown[]): Promise<void> {
  await writeFile(`${file}.part`, `[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]\n`);
  await rename(`${file}.part`, file);
}

new Command('places:build')
  .description("Lists an OpenStreetMap extract's places. Without one, rebuilds the bundled list.")
  .argument('[extract]', 'an .osm.pbf file', parsePath)
  .option('--out <file>', "where the extract's places go", parsePath, parsePath('osm-places.json'))
  .action(build)
  .parseAsync()
  .catch(exitWithReason);
