import { createSmtpMail } from './adapters/mail';
import { createFolderStore } from './adapters/mediaStore';
import { createGatewaySms } from './adapters/sms';
import { createOpenMeteo } from './adapters/weather';
import { createLogger } from './config/logger';
import { RATE_LIMITS } from './config/rateLimits';
import { readSettings } from './config/settings';
import type { ServerOptions } from './context';
import { openDatabase } from './db/database';
import { exitWithReason } from './exit';
import { startJobs } from './jobs';
import { RIDE_PROVIDERS } from './modules/rides/providers';
import { createServer } from './server';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL, process.stdout);

  const options: ServerOptions = {
    database: await openDatabase(settings.DATABASE_URL, logger),
    logger,
    mail: createSmtpMail({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    sms: createGatewaySms({ url: settings.SMS_GATEWAY_URL, token: settings.SMS_GATEWAY_TOKEN }),
    mediaStore: createFolderStore(settings.MEDIA_DIR),
    rideProviders: RIDE_PROVIDERS,
    weatherSource: settings.OPEN_METEO_URL ? createOpenMeteo(settings.OPEN_METEO_URL) : null,
    rateLimits: RATE_LIMITS,
    codeSecret: settings.CODE_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    turn:
      settings.TURN_URLS && settings.TURN_SECRET
        ? { urls: settings.TURN_URLS, secret: settings.TURN_SECRET }
        : undefined,
  };

  await startJobs(settings.DATABASE_URL, options);
  const port = await createServer(options).listen(settings.PORT, settings.HOST);
  logger.info('listening', { host: settings.HOST, port });
}

main().catch(exitWithReason);
