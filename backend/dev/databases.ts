import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client, escapeIdentifier } from 'pg';

import { reasonOf } from '../src/exit';
import { devSettings } from './settings';

const CLOSE_OWN_CONNECTIONS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = $1 and usename = current_user`;

export interface ScratchDatabase {
  url: string;
  mediaFolder: string;
  drop(): Promise<void>;
}

export async function createDatabaseUnlessExists(url: string): Promise<void> {
  const name = decodeURIComponent(parseAddress(url).pathname.slice(1));

  await onServerOf(url, async client => {
    const found = await client.query('select from pg_database where datname = $1', [name]);
    if (!found.rowCount) await client.query(`create database ${escapeIdentifier(name)}`);
  });
}

/** An empty database and media folder, for a test or a benchmark to own. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `tapri_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(devSettings.DATABASE_URL, name);
  const mediaFolder = path.join(tmpdir(), name);

  await createDatabaseUnlessExists(url);

  return {
    url,
    mediaFolder,
    async drop() {
      // Not `with (force)`, which only a superuser may use while autovacuum is at work.
      await onServerOf(url, async client => {
        await client.query(CLOSE_OWN_CONNECTIONS, [name]);
        await client.query(`drop database ${name}`);
      });
      await rm(mediaFolder, { recursive: true, force: true });
    },
  };
}

async function onServerOf(url: string, work: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(withDatabase(url, 'postgres'));

  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Can't use PostgreSQL at ${client.host}:${client.port} (${reasonOf(error)}). ` +
        'Start it, or set DATABASE_URL in .env.',
    );
  });

  await work(client).finally(() => client.end());
}

function withDatabase(url: string, name: string): string {
  const address = parseAddress(url);
  address.pathname = `/${name}`;

  return address.href;
}

/** A bare `#`, `/` or `?` in the password ends the host early, and leaves no database name. */
function parseAddress(url: string): URL {
  const address = URL.parse(url);
  if (address && /^\/[^/@]+$/.test(address.pathname)) return address;

  throw new Error(
    'DATABASE_URL must look like postgres://you:password@localhost:5432/tapri. ' +
      'In the password, write # as %23, / as %2F and ? as %3F.',
  );
}
