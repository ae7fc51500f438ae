import { mapValuesAsync } from 'es-toolkit';

import type { ServerOptions } from '../../src/context';
import { insertFriendship, insertMember } from '../members';
import { TEST_LOGINS, type SampleHandle } from '../testLogins';

/** The sample members' ids. */
export type SamplePeople = Record<SampleHandle, string>;

export async function loadSamplePeople({ database }: ServerOptions): Promise<SamplePeople> {
  const people = await mapValuesAsync(TEST_LOGINS, async (login, handle) => {
    const profile = await insertMember(database, { ...login, handle });
    return profile.id;
  });
  const { aarav, meera, zoya, rohan, kabir, anna } = people;

  for (const friend of [meera, zoya, rohan, kabir])
    await insertFriendship(database, [aarav, friend]);
  for (const friend of [zoya, rohan, kabir]) await insertFriendship(database, [meera, friend]);
  await insertFriendship(database, [anna, aarav], 'pending');

  return people;
}
