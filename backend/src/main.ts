import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { createChosenStore } from './adapters/chosenStore';
import { SINGLE_PROCESS } from './adapters/cluster';
import { createSmtpMail } from './adapters/mail';
import { joinRedisCluster } from './adapters/redisCluster';
import { createGatewaySms } from './adapters/sms';
import { createOpenMeteo } from './adapters/weather';
import { createLogger } from './config/logger';
import { RATE_LIMITS } from './config/rateLimits';
import { operatorSchema, readSettings, type Settings } from './config/settings';
import { whatIsSwitchedOff } from './config/switchedOff';
import type { ServerOptions } from './context';
import { openDatabase } from './db/database';
import { exitWithReason } from './exit';
import { startJobs } from './jobs';
import { serveMetrics } from './metrics';
import { warnOfFewFestivals } from './modules/faith/festivals.service';
import { readPlacesFile } from './modules/places/placesFile';
import { RIDE_PROVIDERS } from './modules/rides/providers';
import { createServer } from './server';

const DRAIN_MS = 20_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const options = await connect(settings);
  const { logger, database, cluster } = options;

  for (const gap of whatIsSwitchedOff(settings)) logger.warn('switched off', gap);

  const jobs = await startJobs(settings.DATABASE_URL, options);
  const server = createServer(options);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  if (settings.METRICS_PORT) await serveMetrics(server, options, settings.METRICS_PORT);
  const port = await server.listen(settings.PORT, settings.HOST);
  logger.info('listening', { host: settings.HOST, port });
  await warnOfFewFestivals(options);

  async function drain(): Promise<string> {
    await Promise.all([server.close(), jobs.stop({ timeout: DRAIN_MS / 2 })]);
    // Redis goes last, so that the last commits are still announced.
    await database.close();
    await cluster.close();
    return 'stopped';
  }

  await stopSignal;
  logger.info('draining');
  logger.info(await Promise.race([drain(), delay(DRAIN_MS, 'stopped with work unfinished')]));
  logger.end().on('finish', () => process.exit());
}

async function connect(settings: Settings): Promise<ServerOptions> {
  const { REDIS_URL, OPEN_METEO_URL, TURN_URLS, TURN_SECRET } = settings;
  const logger = createLogger(settings.LOG_LEVEL, process.stdout);

  return {
    database: await openDatabase(settings.DATABASE_URL, logger),
    logger,
    cluster: REDIS_URL ? await joinRedisCluster(REDIS_URL, logger) : SINGLE_PROCESS,
    mail: createSmtpMail({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    sms: createGatewaySms(settings),
    smsRules: settings,
    mediaStore: createChosenStore(settings),
    rideProviders: RIDE_PROVIDERS,
    extraPlaces: settings.PLACES_FILE ? await readPlacesFile(settings.PLACES_FILE) : [],
    weatherSource: OPEN_METEO_URL ? createOpenMeteo(OPEN_METEO_URL) : null,
    rateLimits: RATE_LIMITS,
    operator: operatorSchema.parse(settings),
    codeSecret: settings.CODE_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    minAppVersion: settings.MIN_APP_VERSION,
    turn: TURN_URLS && TURN_SECRET ? { urls: TURN_URLS, secret: TURN_SECRET } : undefined,
  };
}

main().catch(exitWithReason);
