import type { SentSymptoms, SymptomDay } from '@tapri/contract';
import { and, desc, eq } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { assertNotClearedSince, lockHealthSettings } from './health.service';
import { symptomDays } from './health.tables';

export function listSymptomDays(me: Actor): Promise<SymptomDay[]> {
  return me.db
    .select({ day: symptomDays.day, symptoms: symptomDays.symptoms })
    .from(symptomDays)
    .where(eq(symptomDays.profile_id, me.id))
    .orderBy(desc(symptomDays.day));
}

export async function saveSymptoms(
  me: Actor,
  day: string,
  { symptoms, health_cleared_at }: SentSymptoms,
): Promise<void> {
  const settings = await lockHealthSettings(me);
  assertNotClearedSince(settings, health_cleared_at);
  if (!settings.cycle_tracking) throw new Refusal('cycle_tracking_off');

  await me.db
    .delete(symptomDays)
    .where(and(eq(symptomDays.profile_id, me.id), eq(symptomDays.day, day)));
  if (symptoms.length > 0)
    await me.db.insert(symptomDays).values({ profile_id: me.id, day, symptoms });
}
