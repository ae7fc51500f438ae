import { createChosenStore } from '../adapters/chosenStore';
import type { MediaStore } from '../adapters/mediaStore';
import { createLogger } from '../config/logger';
import { readStorageSettings } from '../config/settings';
import { openDatabase, type Queries } from '../db/database';

export interface Operator {
  db: Queries;
  mediaStore: MediaStore;
  print: (line: string) => void;
}

/** How a command reaches the data. It connects only when one runs, so `--help` needs no database. */
export type WithOwner = (work: (operator: Operator) => Promise<void>) => Promise<void>;

export const withOwner: WithOwner = async work => {
  const settings = readStorageSettings(process.env);
  const database = await openDatabase(settings.DATABASE_URL, createLogger('warn', process.stderr));

  try {
    await work({
      db: database.asOwner,
      mediaStore: createChosenStore(settings),
      print: line => process.stdout.write(`${line}\n`),
    });
  } finally {
    await database.close();
  }
};
