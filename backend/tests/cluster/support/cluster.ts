import { sql } from 'drizzle-orm';

import { createScratchDatabase } from '../../../dev/databases';
import { openDatabase } from '../../../src/db/database';
import { queryAsOwner, startChat, twoFriends } from '../../support/builders';
import { connectWith } from '../../support/clients';
import { captureLogs } from '../../support/logs';
import { server } from '../../support/server';
import { aFolder, freePort, startProgram, stopPrograms } from './programs';
import { startRedis } from './services';

const SERVER_COMMAND = [process.execPath, 'backend/build/bin/server.js'];

/** The current test file's processes. The shared builders talk to the first. */
export const cluster = { processes: [], redis: null };

/** Settings for a release. Nothing listens where mail and texts go, unless a test says otherwise. */
async function settingsFor(scratch) {
  return {
    NODE_ENV: 'production',
    PGAPPNAME: 'release',
    DATABASE_URL: scratch.url,
    MEDIA_DIR: scratch.mediaFolder,
    TMPDIR: aFolder(),
    CODE_SECRET: 's'.repeat(32),
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'hello@tapri.example',
    SMS_GATEWAY_URL: `http://127.0.0.1:${await freePort()}`,
    SMS_GATEWAY_TOKEN: 'key',
  };
}

export async function startRelease(settings, command = SERVER_COMMAND) {
  const env = { PORT: await freePort(), METRICS_PORT: await freePort(), ...settings };
  const cwd = process.env.RELEASE_FOLDER;
  const program = await startProgram(command, { env, cwd, readyWords: '"listening"' });

  return { ...program, settings: env, url: `http://127.0.0.1:${env.PORT}` };
}

/** Gives the test file an empty database, and the processes that `start` runs on it. */
export function withProcesses(start) {
  let scratch;

  beforeAll(async () => {
    scratch = await createScratchDatabase();
    cluster.processes = await start(await settingsFor(scratch));

    server.url = cluster.processes[0].url;
    server.databaseUrl = scratch.url;
    server.database = await openDatabase(scratch.url, captureLogs().logger);
  });

  afterAll(async () => {
    await stopPrograms();
    await server.database?.close();
    await scratch.drop();
  });
}

/** Two processes that start at the same moment and share a Redis. */
export function withCluster(moreSettings = async () => ({})) {
  withProcesses(async basics => {
    cluster.redis = await startRedis();
    const settings = { ...basics, REDIS_URL: cluster.redis.url, ...(await moreSettings()) };

    return Promise.all([startRelease(settings), startRelease(settings)]);
  });
}

/** Asha's phone is on the first process, and Bilal's on the second. */
export async function aChatAcross([first, second] = cluster.processes) {
  const { asha, bilal } = await twoFriends();
  const { body: chat } = await startChat(asha, bilal).expect(200);
  const ashaPhone = await connectWith(asha.token, first);

  return { asha, bilal, chat, ashaPhone, bilalPhone: await connectWith(bilal.token, second) };
}

export async function killAndRestart(index: number) {
  const { stop, settings, output } = cluster.processes[index];

  if ((await stop('SIGKILL')) !== null) throw new Error(`It had ended by itself:\n${output()}`);
  cluster.processes[index] = await startRelease(settings);
}

export async function whileRedisIsDown(work) {
  await cluster.redis.stop();
  await work();
  cluster.redis = await startRedis(cluster.redis.port);
}

export function cutDatabaseConnections() {
  return queryAsOwner(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'release'`);
}
