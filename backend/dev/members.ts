import { randomUUID } from 'node:crypto';

import type { Profile } from '@tapri/contract';

import type { Database } from '../src/db/database';
import { firstOrNotFound } from '../src/db/rows';
import { accounts } from '../src/modules/auth/auth.tables';
import { friendships } from '../src/modules/friends/friends.tables';
import { profiles } from '../src/modules/profiles/profiles.tables';

type MemberFields = Partial<Profile> & Pick<Profile, 'handle'> & { identifier: string };

/** Puts a member straight into the database, for sample data, tests and the benchmark. */
export async function insertMember(
  { asOwner }: Database,
  { identifier, ...fields }: MemberFields,
): Promise<Profile> {
  const id = randomUUID();

  await asOwner.insert(accounts).values({ id, identifier });
  return asOwner
    .insert(profiles)
    .values({ id, display_name: fields.handle, birth_date: '2004-06-15', ...fields })
    .returning()
    .then(firstOrNotFound);
}

export async function insertFriendship(
  { asOwner }: Database,
  [requester_id, addressee_id]: [string, string],
  status: 'pending' | 'accepted' = 'accepted',
): Promise<void> {
  await asOwner.insert(friendships).values({ requester_id, addressee_id, status });
}
