import { range, without } from 'es-toolkit';

import type { ServerOptions } from '../../src/context';
import { insertCheckIns, insertPeriods } from '../health';
import type { SamplePeople } from './people';

export async function loadSampleHealth(
  { database }: ServerOptions,
  { aarav, meera }: SamplePeople,
): Promise<void> {
  await insertCheckIns(database, aarav, without(range(1, 30), 3, 11, 12, 20));
  await insertCheckIns(database, meera, without(range(1, 24), 4, 15));
  await insertPeriods(database, meera, 120);
}
