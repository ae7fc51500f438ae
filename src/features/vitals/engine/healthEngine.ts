import type { CheckIn, CycleLog, Period } from '@tapri/contract';
import { Mutex, orderBy } from 'es-toolkit';
import type { StoreApi } from 'zustand';

import type { Session } from '@shared/session/session';
import { createScope } from '@shared/utils/scope';

import { healthService } from '../services/healthService';
import { emptyHealth, type HealthState } from '../store/healthState';
import { createHealthCopy } from './healthCopy';
import { download, upload } from './sync';

const RETRY_DELAY_MS = 10_000;

/** Keeps the phone's copy of a member's health data in step with the server. */
export interface HealthEngine {
  store: StoreApi<HealthState>;
  start(): Promise<void>;
  stop(): void;
  refresh(): Promise<void>;
  /** Resolves once it is saved on the phone. It is sent as soon as there is a connection. */
  saveCheckIn(day: string, checkIn: CheckIn): Promise<void>;
  /** Logs a new period, or replaces the log with the given id. */
  savePeriod(period: Period, id?: string): Promise<void>;
  deletePeriod(id: string): Promise<void>;
  deleteAllPeriods(): Promise<void>;
  deleteEverything(): Promise<void>;
}

export function createHealthEngine(session: Session): HealthEngine {
  const { api, socket } = session;
  const copy = createHealthCopy(session);
  const { store } = copy;
  const scope = createScope();
  const turn = new Mutex();

  // Exchanges take turns, so that an answer from before a deletion cannot land after it.
  async function inTurn(exchange: () => Promise<void>): Promise<void> {
    await turn.acquire();
    await exchange().finally(() => turn.release());
  }

  function flush(): Promise<void> {
    return inTurn(() => upload(api, copy)).catch(() => {
      // Without a connection, the next one flushes.
      if (socket.isConnected()) scope.schedule('flush', RETRY_DELAY_MS, () => void flush());
    });
  }

  function logsOtherThan(id: string): CycleLog[] {
    return store.getState().cycleLogs.filter(log => log.id !== id);
  }

  return {
    store,
    stop: scope.close,

    async start() {
      await copy.restore();

      scope.onClose(socket.onConnect(() => void flush()));
      scope.onClose(socket.on('health.cleared', () => void flush()));
      if (socket.isConnected()) void flush();
    },

    refresh: () =>
      inTurn(async () => {
        await upload(api, copy);
        await download(api, copy);
      }),

    async saveCheckIn(day, checkIn) {
      const unsent = { ...store.getState().unsent, [day]: { checkIn, refusal: null } };

      await copy.change({ unsent, hasDroppedUnsent: false });
      void flush();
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
        await copy.change({ cycleLogs: [] });
      }),

    deleteEverything: () =>
      inTurn(async () => {
        const clearedAt = await healthService.deleteEverything(api);
        await copy.change({ ...emptyHealth(clearedAt), isDownloaded: true });
      }),
  };
}
