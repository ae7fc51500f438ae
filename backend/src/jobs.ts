import PgBoss from 'pg-boss';

import { describeError } from './config/logger';
import type { ServerOptions } from './context';
import { withSetupLock } from './db/locks';
import { purgeOldActivity } from './modules/activity/activity.jobs';
import { purgeAbandonedSignIns } from './modules/auth/auth.jobs';
import { keepDailyCounts } from './modules/counts/counts.jobs';
import { purgeDeletedAccounts } from './modules/deletion/deletion.jobs';
import { warnOfFewFestivals } from './modules/faith/festivals.service';
import { purgeOldJournal } from './modules/journal/journal.jobs';
import { saveUnsaved } from './modules/journal/journal.service';
import { cleanStoredFiles } from './modules/media/cleaning.service';
import { purgeUnusedFiles } from './modules/media/media.jobs';
import { sweepScratchFolders } from './modules/media/scratchFolder';
import { purgeOldDecisions } from './modules/moderation/moderation.jobs';
import { purgeOldUpdates, purgeOldWithdrawals } from './modules/posts/posts.jobs';
import { purgeOldFareReports } from './modules/rides/reports.service';
import { purgeSpentForecasts } from './modules/weather/weather.jobs';

interface Job {
  cron: string;
  /** Works from what is due in the database, so it can be cut short or run twice. */
  run: (options: ServerOptions) => Promise<void>;
}

const JOBS: Record<string, Job> = {
  'save-journal': { cron: '* * * * *', run: saveUnsaved },
  'purge-old-journal': { cron: '45 22 * * *', run: purgeOldJournal },
  'purge-deleted-accounts': { cron: '* * * * *', run: purgeDeletedAccounts },
  'purge-unused-files': { cron: '* * * * *', run: purgeUnusedFiles },
  'clean-stored-files': { cron: '* * * * *', run: cleanStoredFiles },
  'sweep-scratch-folders': { cron: '*/10 * * * *', run: () => sweepScratchFolders() },
  'purge-spent-forecasts': { cron: '0 22 * * *', run: purgeSpentForecasts },
  'purge-abandoned-sign-ins': { cron: '30 * * * *', run: purgeAbandonedSignIns },
  'purge-old-activity': { cron: '45 22 * * *', run: purgeOldActivity },
  'purge-old-decisions': { cron: '45 22 * * *', run: purgeOldDecisions },
  // One of its runs falls in the last minute of India's day.
  'keep-daily-counts': { cron: '29 * * * *', run: keepDailyCounts },
  'purge-old-updates': { cron: '0 * * * *', run: purgeOldUpdates },
  'purge-old-withdrawals': { cron: '15 22 * * *', run: purgeOldWithdrawals },
  'purge-old-fare-reports': { cron: '20 22 * * *', run: purgeOldFareReports },
  'warn-of-few-festivals': { cron: '30 4 * * *', run: warnOfFewFestivals },
};

/** Starts the job queue. However many servers run, each scheduled run happens on one. */
export async function startJobs(databaseUrl: string, options: ServerOptions): Promise<PgBoss> {
  const { logger } = options;
  const queue = new PgBoss({ connectionString: databaseUrl, max: 2 });

  queue.on('error', error => logger.error('job queue failed', describeError(error)));

  await withSetupLock(databaseUrl, async () => {
    await queue.start();

    for (const [name, { cron }] of Object.entries(JOBS)) {
      await queue.createQueue(name, { name, policy: 'stately' });
      await queue.schedule(name, cron);
    }
  });

  for (const [name, { run }] of Object.entries(JOBS)) {
    await queue.work(name, async () => {
      // The next scheduled run is the retry. A thrown error would be stored, values and all.
      await run(options).then(
        () => logger.info('job done', { job: name }),
        (error: unknown) => logger.error('job failed', { job: name, ...describeError(error) }),
      );
    });
  }

  return queue;
}
