import { readFile } from 'node:fs/promises';

import { placeSchema } from '@tapri/contract';
import * as z from 'zod';

import { reasonOf } from '../../exit';
import type { ListedPlace } from './names';

const rowSchema = placeSchema.extend({ aliases: z.array(z.string()), size: z.number().positive() });

/** Reads what `places:build` made of an OpenStreetMap extract. */
export function readPlacesFile(file: string): Promise<ListedPlace[]> {
  return readFile(file, 'utf8')
    .then(text => z.array(z.unknown()).parse(JSON.parse(text)))
    .then(rows => rows.map(row => rowSchema.parse(row)))
    .catch((error: unknown) => {
      const reason = error instanceof z.ZodError ? 'It is not a list of places' : reasonOf(error);

      throw new Error(`PLACES_FILE must be a file that places:build wrote. ${reason}`);
    });
}
