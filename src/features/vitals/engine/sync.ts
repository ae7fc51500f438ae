import { MEASURES } from '@tapri/contract';
import { omit, pick } from 'es-toolkit';

import type { Api } from '@shared/services/api';
import { ApiError, isTemporary } from '@shared/services/apiError';
import { toDay } from '@shared/utils/days';

import { healthService } from '../services/healthService';
import { DAYS_KEPT, shiftDay } from '../store/days';
import { emptyHealth, type Unsent } from '../store/healthState';
import type { HealthCopy } from './healthCopy';

/** Drops the copy and the queue if health data was deleted since this phone last asked. */
async function honourDeletion(api: Api, copy: HealthCopy): Promise<void> {
  const clearedAt = await healthService.clearedAt(api);
  const held = copy.store.getState();
  if (clearedAt === held.clearedAt) return;

  await copy.change({
    ...emptyHealth(clearedAt),
    isDownloaded: held.isDownloaded,
    hasDroppedUnsent: Object.keys(held.unsent).length > 0,
  });
}

export async function upload(api: Api, copy: HealthCopy): Promise<void> {
  await honourDeletion(api, copy);

  for (const [day, unsent] of Object.entries(copy.store.getState().unsent)) {
    if (unsent.refusal) continue;

    try {
      await send(api, copy, day, unsent);
    } catch (error) {
      if (!(error instanceof ApiError) || isTemporary(error)) throw error;
      if (error.code === 'health_data_cleared') return honourDeletion(api, copy);

      await markRefused(copy, day, unsent, error.fields.day ?? error.code);
    }
  }
}

export async function download(api: Api, copy: HealthCopy): Promise<void> {
  const firstDay = shiftDay(toDay(new Date()), 1 - DAYS_KEPT);
  const [entries, cycleLogs] = await Promise.all([
    healthService.entriesFrom(api, firstDay),
    healthService.cycleLogs(api),
  ]);
  const stored = Object.fromEntries(entries.map(entry => [entry.day, pick(entry, MEASURES)]));

  await copy.change({ stored, cycleLogs, isDownloaded: true });
}

async function send(api: Api, copy: HealthCopy, day: string, sent: Unsent): Promise<void> {
  const health_cleared_at = copy.store.getState().clearedAt;
  await healthService.saveCheckIn(api, day, { ...sent.checkIn, health_cleared_at });

  // The day may have been saved again in the meantime, and that one still has to go.
  const { stored, unsent } = copy.store.getState();
  await copy.change({
    stored: { ...stored, [day]: sent.checkIn },
    unsent: unsent[day] === sent ? omit(unsent, [day]) : unsent,
  });
}

async function markRefused(
  copy: HealthCopy,
  day: string,
  sent: Unsent,
  refusal: string,
): Promise<void> {
  const { unsent } = copy.store.getState();
  if (unsent[day] !== sent) return;

  await copy.change({ unsent: { ...unsent, [day]: { ...sent, refusal } } });
}
