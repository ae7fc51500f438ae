import { CLEARED_AT_HEADER } from '@tapri/contract';
import cors from 'cors';
import { mapValues } from 'es-toolkit';
import { Router } from 'express';

import { SINGLE_PROCESS } from '../src/adapters/cluster';
import { createFolderStore } from '../src/adapters/mediaStore';
import { createLogger } from '../src/config/logger';
import { RATE_LIMITS } from '../src/config/rateLimits';
import { smsRulesSchema } from '../src/config/smsSettings';
import type { ServerOptions } from '../src/context';
import { openDatabase } from '../src/db/database';
import { RIDE_PROVIDERS } from '../src/modules/rides/providers';
import { createServer } from '../src/server';
import { createScratchDatabase } from './databases';
import { allowFramedMiniApps } from './framing';
import { createInbox, inboxRouter, type Inbox } from './inbox';
import { miniAppScriptsRouter } from './miniAppScripts';
import { SAMPLE_OPERATOR } from './sample/operator';
import { DEV_CODE_SECRET, devSettings } from './settings';
import { fakeWeather } from './weather';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const PLENTY = 10_000_000;

export const LOOSE_SMS_RULES = smsRulesSchema.parse({
  SMS_DAILY_BUDGET: PLENTY,
  SMS_DAILY_PER_NUMBER: PLENTY,
  SMS_DAILY_PER_ADDRESS: PLENTY,
});
export const LOOSE_RATE_LIMITS = mapValues(RATE_LIMITS, limit => ({ ...limit, count: PLENTY }));

export interface DevOverrides extends Partial<ServerOptions> {
  host?: string;
  port?: number;
  inbox?: Inbox;
  /** Runs after the migrations and before the server answers anyone. */
  prepare?: (options: ServerOptions) => Promise<void>;
}

export interface DevServer extends ServerOptions {
  url: string;
  databaseUrl: string;
  inbox: Inbox;
  stop(): Promise<void>;
}

/** The real server with stand-ins handed in. The dev entry, tests and benchmark all start here. */
export async function startDevServer(
  databaseUrl: string,
  { host = '127.0.0.1', port = 0, inbox = createInbox(), prepare, ...overrides }: DevOverrides = {},
): Promise<DevServer> {
  const logger = overrides.logger ?? createLogger('warn', process.stderr);
  const database = await openDatabase(databaseUrl, logger);

  const options: ServerOptions = {
    database,
    logger,
    cluster: SINGLE_PROCESS,
    mail: inbox,
    sms: inbox,
    smsRules: LOOSE_SMS_RULES,
    rideProviders: RIDE_PROVIDERS,
    weatherSource: fakeWeather,
    mediaStore: createFolderStore(devSettings.MEDIA_DIR),
    rateLimits: LOOSE_RATE_LIMITS,
    operator: SAMPLE_OPERATOR,
    codeSecret: DEV_CODE_SECRET,
    trustedProxies: 0,
    ...overrides,
  };
  await prepare?.(options);

  const allowPreview = Router().use(
    cors({ origin: PREVIEW_ORIGIN, maxAge: 600, exposedHeaders: CLEARED_AT_HEADER }),
  );
  const server = createServer(options, [
    allowPreview,
    allowFramedMiniApps(),
    miniAppScriptsRouter(),
    inboxRouter(inbox),
  ]);

  return {
    ...options,
    url: `http://127.0.0.1:${await server.listen(port, host)}`,
    databaseUrl,
    inbox,
    async stop() {
      await server.close();
      await database.close();
    },
  };
}

/** A dev server on a database of its own, which goes when the server stops. */
export async function startScratchServer(overrides?: DevOverrides): Promise<DevServer> {
  const scratch = await createScratchDatabase();
  const server = await startDevServer(scratch.url, {
    mediaStore: createFolderStore(scratch.mediaFolder),
    ...overrides,
  }).catch(async (error: unknown) => {
    await scratch.drop();
    throw error;
  });

  return { ...server, stop: () => server.stop().finally(() => scratch.drop()) };
}
