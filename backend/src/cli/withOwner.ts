import { createChosenStore } from '../adapters/chosenStore';
import { createLogger } from '../config/logger';
import { readCodeSecret, readStorageSettings } from '../config/settings';
import type { Stores } from '../context';
import { openDatabase, type Queries } from '../db/database';

export interface Operator extends Stores {
  db: Queries;
  /** Only a suspension or a ban needs it. */
  readCodeSecret: () => string;
  print: (line: string) => void;
}

/** How a command reaches the data. It connects only when one runs, so `--help` needs no database. */
export type WithOwner = (work: (operator: Operator) => Promise<void>) => Promise<void>;

export const withOwner: WithOwner = async work => {
  const settings = readStorageSettings(process.env);
  const logger = createLogger('warn', process.stderr);
  const database = await openDatabase(settings.DATABASE_URL, logger);

  try {
    await work({
      database,
      logger,
      db: database.asOwner,
      readCodeSecret: () => readCodeSecret(process.env),
      mediaStore: createChosenStore(settings),
      print: line => process.stdout.write(`${line}\n`),
    });
  } finally {
    await database.close();
  }
};

/** For a command that changes something, and has nothing to report but that it did. */
export function makeChange(
  connect: WithOwner,
  work: (operator: Operator) => Promise<unknown>,
): Promise<void> {
  return connect(async operator => {
    await work(operator);
    operator.print('Done.');
  });
}
