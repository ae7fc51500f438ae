import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { createScratchDatabase } from '../../backend/dev/databases';
import { MIGRATIONS_FOLDER } from '../../backend/src/folders';

const MIGRATIONS_IN_FORMAT_1 = 12;

/** A database in format 1, holding the account that `phone-1.json` is signed in to. */
export async function aReleasedDatabase() {
  const scratch = await createScratchDatabase();
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'tapri-migrations-'));
  const journalFile = path.join(migrationsFolder, 'meta/_journal.json');

  await cp(MIGRATIONS_FOLDER, migrationsFolder, { recursive: true });
  const { entries } = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(
    journalFile,
    JSON.stringify({ entries: entries.slice(0, MIGRATIONS_IN_FORMAT_1) }),
  );

  const db = drizzle(scratch.url);
  await migrate(db, { migrationsFolder });
  await db.$client.query(await readFile(path.join(__dirname, 'database-1.sql'), 'utf8'));
  await Promise.all([db.$client.end(), rm(migrationsFolder, { recursive: true })]);

  return scratch;
}
