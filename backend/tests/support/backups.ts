import { execFile } from 'node:child_process';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { createScratchDatabase } from '../../dev/databases';
import { startDevServer } from '../../dev/devServer';
import { JOURNAL_FOLDER } from '../../src/modules/journal/entries';
import { server } from './server';

const run = promisify(execFile);

export async function dump() {
  const { stdout } = await run('pg_dump', [server.databaseUrl], { maxBuffer: 100_000_000 });

  return stdout;
}

/** Dumps the server's database. The function returned restarts the server from that dump. */
export async function backUp() {
  const statements = await dump();

  return () => restore(statements);
}

/** Restarts the server from a dump and the newest journal. */
export async function restore(statements: string, mediaStore = server.mediaStore) {
  const scratch = await createScratchDatabase();
  const loading = run('psql', ['--quiet', '--set=ON_ERROR_STOP=1', scratch.url]);
  loading.child.stdin.end(statements);
  await loading;

  // Stopping a scratch server empties its store.
  const journal = await server.mediaStore.list(JOURNAL_FOLDER);
  await server.stop();
  for (const key of journal) await mediaStore.write(key, Readable.from([]));

  const restored = await startDevServer(scratch.url, {
    logger: server.logger,
    mediaStore,
    port: Number(new URL(server.url).port),
  });
  Object.assign(server, restored, { stop: () => restored.stop().finally(scratch.drop) });
}
