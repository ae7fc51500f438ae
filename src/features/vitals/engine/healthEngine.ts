import type { CheckIn, CycleLog, Measure, Period } from '@tapri/contract';
import { orderBy } from 'es-toolkit';
import type { StoreApi } from 'zustand';

import { entriesOf } from '@shared/outbox/entry';
import type { Engine, Session } from '@shared/session/session';
import { createChore } from '@shared/utils/chore';
import { createTurns } from '@shared/utils/turns';

import { healthService } from '../services/healthService';
import { CHECK_IN, SYMPTOMS, type SavedHealth } from '../store/healthState';
import { createHealthCopy } from './healthCopy';
import { download, dropDeleted, fetchCycles, honourDeletion, upload, uploadSymptoms } from './sync';

/** Keeps the phone's copy of a member's health data in step with the server. */
export interface HealthEngine extends Engine {
  store: StoreApi<SavedHealth>;
  refresh(): Promise<void>;
  /** It goes through the outbox. An `untouched` measure never replaces one that is stored. */
  saveCheckIn(day: string, checkIn: CheckIn, untouched?: Measure[]): Promise<void>;
  saveSymptoms(day: string, symptoms: string[]): void;
  /** Logs a new period, or replaces the log with the given id. */
  savePeriod(period: Period, id?: string): Promise<void>;
  deletePeriod(id: string): Promise<void>;
  deleteAllPeriods(): Promise<void>;
  deleteEverything(): Promise<void>;
}

export function createHealthEngine(session: Session): HealthEngine {
  const { api, socket, outbox, scope } = session;
  const copy = createHealthCopy(session);
  const { store } = copy;
  // Exchanges take turns, so that an answer from before a deletion cannot land after it.
  const inTurn = createTurns();

  const followDeletion = createChore('checking for a health deletion', session, () =>
    inTurn(async () => {
      await honourDeletion(session, copy);
      // Periods can be deleted by themselves, which `health_cleared_at` does not show.
      const { cycleLogs, symptoms } = store.getState();
      if (cycleLogs.length + Object.keys(symptoms).length > 0)
        await copy.change(await fetchCycles(api));
    }),
  );
  outbox.handle(CHECK_IN, entry => inTurn(() => upload(session, copy, entry)));
  outbox.handle(SYMPTOMS, entry => inTurn(() => uploadSymptoms(session, copy, entry)));

  function logsOtherThan(id: string): CycleLog[] {
    return store.getState().cycleLogs.filter(log => log.id !== id);
  }

  return {
    store,
    restore: copy.restore,

    start() {
      scope.onClose(socket.afterConnect(followDeletion.nudge));
      scope.onClose(socket.on('health.cleared', followDeletion.nudge));
    },

    refresh: () =>
      inTurn(async () => {
        await honourDeletion(session, copy);
        await download(session, copy);
      }),

    async saveCheckIn(day, checkIn, untouched = []) {
      outbox.add(CHECK_IN, { day, checkIn, untouched, clearedAt: store.getState().clearedAt });
      await copy.change({ hasDroppedUnsent: false });
    },

    saveSymptoms(day, symptoms) {
      outbox.add(SYMPTOMS, { day, symptoms, clearedAt: store.getState().clearedAt });
    },

    savePeriod: (period, id) =>
      inTurn(async () => {
        const log = await healthService.savePeriod(api, period, id);
        const cycleLogs = orderBy([log, ...logsOtherThan(log.id)], ['start_date'], ['desc']);

        await copy.change({ cycleLogs });
      }),

    deletePeriod: id =>
      inTurn(async () => {
        await healthService.deletePeriod(api, id);
        await copy.change({ cycleLogs: logsOtherThan(id) });
      }),

    deleteAllPeriods: () =>
      inTurn(async () => {
        await healthService.deleteAllPeriods(api);
        for (const { id } of entriesOf(SYMPTOMS, outbox.store.getState().entries))
          outbox.discard(id);
        await copy.change({ cycleLogs: [], symptoms: {} });
      }),

    deleteEverything: () =>
      inTurn(async () => {
        const clearedAt = await healthService.deleteEverything(api);
        await dropDeleted(session, copy, clearedAt);
        await copy.change({ isDownloaded: true, hasDroppedUnsent: false });
      }),
  };
}
