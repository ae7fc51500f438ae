import { noop } from 'es-toolkit';

import type { KeyValueStore } from '../device/types';
import { ApiError, codeOf } from '../services/apiError';
import { createTurns } from '../utils/turns';
import type { StorageKey } from './keys';

const KEY: StorageKey = 'log';
const MAX_LINES = 200;

/** The phone's latest failures. An error's message is left out, as it may quote a member. */
export interface Log {
  /** `where` is a fixed phrase. Being offline is no failure, and is skipped. */
  record(where: string, error: unknown): void;
  /** The same, for a promise's `catch`. */
  failureOf(where: string): (error: unknown) => void;
  /** One line a failure, oldest first. */
  read(): Promise<string>;
}

export function createLog(store: KeyValueStore): Log {
  const inTurn = createTurns();

  async function append(line: string): Promise<void> {
    const lines = (await store.getItem(KEY))?.split('\n') ?? [];

    await store.setItem(KEY, [...lines, line].slice(-MAX_LINES).join('\n'));
  }

  function record(where: string, error: unknown): void {
    if (codeOf(error) === 'offline') return;

    // There is nowhere to report a log that cannot be written.
    inTurn(() => append(`${new Date().toISOString()} ${where}: ${nameOf(error)}`)).catch(noop);
  }

  return {
    record,
    failureOf: where => error => record(where, error),
    read: () => inTurn(async () => (await store.getItem(KEY)) ?? ''),
  };
}

function nameOf(error: unknown): string {
  if (error instanceof ApiError) return error.code;

  return error instanceof Error ? error.name : typeof error;
}
