import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startScratchServer } from '../../../backend/dev/devServer';
import { loadSampleDataOnce } from '../../../backend/dev/sample';
import { reports } from '../../../backend/src/modules/moderation/moderation.tables';
import { providersWithFailing } from '../../../backend/tests/support/rides';

/** Starts a backend and a built preview, each on a free port, and hands on their addresses. */
export default async function globalSetup() {
  const { build, preview } = await import('vite');
  const backend = await startScratchServer({
    prepare: loadSampleDataOnce,
    rideProviders: providersWithFailing('Ola'),
  });
  // The sample data fills the screens. The moderation queue is everyone's, so it starts empty.
  await backend.database.asOwner.delete(reports);
  process.env.VITE_SERVER_URL = backend.url;
  process.env.JOURNEY_DATABASE_URL = backend.databaseUrl;

  const outDir = await mkdtemp(path.join(tmpdir(), 'tapri-preview-'));
  const config = {
    configFile: path.join(__dirname, '../../../dev/preview/vite.config.mts'),
    logLevel: 'error',
    build: { outDir, minify: false },
    preview: { port: 0 },
  };
  await build(config);
  const site = await preview(config);
  process.env.PREVIEW_URL = site.resolvedUrls.local[0];

  return async () => {
    await site.close();
    await backend.stop();
    await rm(outDir, { recursive: true });
  };
}
