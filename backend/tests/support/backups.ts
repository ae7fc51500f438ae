import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createScratchDatabase } from '../../dev/databases';
import { startDevServer } from '../../dev/devServer';
import { server } from './server';

const run = promisify(execFile);

/** Dumps the server's database. The function returned restarts the server from that dump. */
export async function backUp() {
  const { stdout: dump } = await run('pg_dump', [server.databaseUrl], { maxBuffer: 100_000_000 });

  return async function restore() {
    const scratch = await createScratchDatabase();
    const loading = run('psql', ['--quiet', '--set=ON_ERROR_STOP=1', scratch.url]);
    loading.child.stdin.end(dump);
    await loading;

    await server.stop();
    const restored = await startDevServer(scratch.url, {
      mediaStore: server.mediaStore,
      port: Number(new URL(server.url).port),
    });
    Object.assign(server, restored, { stop: () => restored.stop().finally(scratch.drop) });
  };
}
