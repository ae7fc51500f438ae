import { exitWithReason } from '../src/exit';
import { startJobs } from '../src/jobs';
import { createDatabaseUnlessExists } from './databases';
import { startDevServer } from './devServer';
import { createInbox } from './inbox';
import { assertPortFree } from './ports';
import { loadSampleDataOnce } from './sample';
import { devSettings } from './settings';

async function main(): Promise<void> {
  const { DATABASE_URL, HOST, PORT, MIN_APP_VERSION } = devSettings;
  const inbox = createInbox(({ to, text }) => console.log(`To ${to}: ${text}`));

  await assertPortFree(PORT, 'PORT');
  await createDatabaseUnlessExists(DATABASE_URL);

  const server = await startDevServer(DATABASE_URL, {
    host: HOST,
    port: PORT,
    inbox,
    minAppVersion: MIN_APP_VERSION,
    prepare: loadSampleDataOnce,
  });
  await startJobs(DATABASE_URL, server);
  console.log(`Ready at ${server.url}`);
}

main().catch(exitWithReason);
