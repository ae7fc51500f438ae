import type { Profile } from '@tapri/contract';
import { eq } from 'drizzle-orm';

import { firstOrNotFound } from '../../db/rows';
import { profiles } from '../profiles/profiles.tables';
import { logAction, type Official } from './actions.service';
import type { Action } from './actions.tables';

type Correction = Pick<Profile, 'birth_date'> | Pick<Profile, 'role'>;

/** Changes what a member cannot change for themselves. */
export async function correctProfile(
  official: Official,
  profile_id: string,
  correction: Correction,
  reason: string,
): Promise<Action> {
  const theirs = eq(profiles.id, profile_id);
  const { role, birth_date } = await official.db
    .select()
    .from(profiles)
    .where(theirs)
    .for('no key update')
    .then(firstOrNotFound);

  await official.db.update(profiles).set(correction).where(theirs);

  const isRole = 'role' in correction;
  if (isRole && correction.role === 'member')
    await official.record('moderator-removed', profile_id);

  return logAction(official, {
    kind: isRole ? 'role' : 'birth-date',
    replaced: { profile: isRole ? { role } : { birth_date } },
    profile_id,
    reason,
  });
}
