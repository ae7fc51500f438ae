import { MEASURES } from '@tapri/contract';
import { pick } from 'es-toolkit';

import { entriesOf, type EntryOf } from '@shared/outbox/entry';
import type { Api } from '@shared/services/api';
import { codeOf } from '@shared/services/apiError';
import type { Session } from '@shared/session/session';
import { toDay } from '@shared/utils/days';

import { healthService } from '../services/healthService';
import { DAYS_KEPT, shiftDay } from '../store/days';
import {
  CHECK_IN,
  emptyHealth,
  SYMPTOMS,
  type SavedHealth,
  type Unsent,
} from '../store/healthState';
import type { HealthCopy } from './healthCopy';

/** Drops the copy, and each waiting entry that was made before the deletion at `clearedAt`. */
export async function dropDeleted(
  { outbox }: Session,
  copy: HealthCopy,
  clearedAt: string | null,
): Promise<void> {
  const { entries } = outbox.store.getState();
  const overtaken = [...entriesOf(CHECK_IN, entries), ...entriesOf(SYMPTOMS, entries)].filter(
    ({ payload }) => (payload.clearedAt ?? '') < (clearedAt ?? ''),
  );
  const { isDownloaded, clearedAt: heldClearedAt } = copy.store.getState();
  if (clearedAt === heldClearedAt && overtaken.length === 0) return;

  for (const { id } of overtaken) outbox.discard(id);
  await copy.change({
    ...emptyHealth(clearedAt),
    isDownloaded,
    hasDroppedUnsent: overtaken.length > 0,
  });
}

/** Asks whether health data was deleted since this phone last asked, and acts on it. */
export async function honourDeletion(session: Session, copy: HealthCopy): Promise<void> {
  await dropDeleted(session, copy, await healthService.clearedAt(session.api));
}

export async function upload(
  session: Session,
  copy: HealthCopy,
  { payload }: Unsent,
): Promise<void> {
  const { day, checkIn, untouched, clearedAt } = payload;

  await honourDeletion(session, copy);
  if ((clearedAt ?? '') < (copy.store.getState().clearedAt ?? '')) return;

  try {
    const sent = { ...checkIn, untouched, health_cleared_at: clearedAt };
    const entry = await healthService.saveCheckIn(session.api, day, sent);

    await copy.change({
      stored: { ...copy.store.getState().stored, [day]: pick(entry, MEASURES) },
    });
  } catch (error) {
    if (codeOf(error) !== 'health_data_cleared') throw error;

    await honourDeletion(session, copy);
  }
}

export async function uploadSymptoms(
  { api, outbox }: Session,
  copy: HealthCopy,
  { id, payload }: EntryOf<typeof SYMPTOMS>,
): Promise<void> {
  const { day, symptoms, clearedAt } = payload;
  // A deletion may have discarded the entry while it waited for its turn.
  if (!outbox.has(id)) return;

  await healthService.saveSymptoms(api, day, { symptoms, health_cleared_at: clearedAt });
  await copy.change({ symptoms: { ...copy.store.getState().symptoms, [day]: symptoms } });
}

export async function fetchCycles(api: Api): Promise<Pick<SavedHealth, 'cycleLogs' | 'symptoms'>> {
  const [cycleLogs, symptoms] = await Promise.all([
    healthService.cycleLogs(api),
    healthService.symptomsByDay(api),
  ]);

  return { cycleLogs, symptoms };
}

export async function download({ api }: Session, copy: HealthCopy): Promise<void> {
  const firstDay = shiftDay(toDay(new Date()), 1 - DAYS_KEPT);
  const [entries, cycles] = await Promise.all([
    healthService.entriesFrom(api, firstDay),
    fetchCycles(api),
  ]);
  const stored = Object.fromEntries(entries.map(entry => [entry.day, pick(entry, MEASURES)]));

  await copy.change({ stored, ...cycles, isDownloaded: true });
}
