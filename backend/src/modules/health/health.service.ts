import type { Profile } from '@tapri/contract';
import { eq } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { readClock } from '../../db/clock';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { getOwnProfile } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';
import { cycleLogs, symptomDays, vitalEntries } from './health.tables';

type HealthSettings = Pick<Profile, 'cycle_tracking' | 'health_cleared_at'>;

/** The lock makes a member's health writes take turns with each other and with a deletion. */
export async function lockHealthSettings(me: Actor): Promise<HealthSettings> {
  await me.db
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, me.id))
    .for('no key update')
    .then(firstOrNotFound);

  return getOwnProfile(me);
}

/** Refuses what a phone queued before a deletion. A caller that names no time is not checked. */
export function assertNotClearedSince(
  settings: HealthSettings,
  knownClearedAt?: string | null,
): void {
  const wasClearedSince = (settings.health_cleared_at ?? '') > (knownClearedAt ?? '');

  if (knownClearedAt !== undefined && wasClearedSince) throw new Refusal('health_data_cleared');
}

/** Gives the new `health_cleared_at`, which the next check-in has to carry. */
export async function deleteHealthData(me: Actor): Promise<string> {
  const health_cleared_at = await readClock(me.db);

  // First, because it waits for any write under way, whose row the deletes then see.
  await me.db.update(profiles).set({ health_cleared_at }).where(eq(profiles.id, me.id));

  await me.db.delete(vitalEntries).where(eq(vitalEntries.profile_id, me.id));
  await deleteAllCycleLogs(me);
  await me.record('health-cleared', me.id);

  return health_cleared_at;
}

export async function deleteAllCycleLogs(me: Actor): Promise<void> {
  await me.db.delete(cycleLogs).where(eq(cycleLogs.profile_id, me.id));
  await me.db.delete(symptomDays).where(eq(symptomDays.profile_id, me.id));
  await me.record('cycles-cleared', me.id);
  me.emit([me.id], 'health.cleared', {});
}
