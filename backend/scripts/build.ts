import { cp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { exitWithReason } from '../src/exit';
import { MINI_APP_BUNDLING } from './miniAppBundling';
import { SERVER_BUNDLING } from './serverBundling';

async function main(): Promise<void> {
  await rm('build', { recursive: true, force: true });

  await build({
    ...SERVER_BUNDLING,
    entryPoints: { server: 'src/main.ts', cli: 'src/cli/main.ts' },
    outdir: 'build/bin',
  });
  await cp('drizzle', 'build/drizzle', { recursive: true });
  await cp('public', 'build/public', { recursive: true });
  await buildMiniApps();
}

async function buildMiniApps(): Promise<void> {
  const files = await readdir('mini-apps', { recursive: true });
  const scripts = files.filter(file => path.basename(file) === 'main.ts');

  await cp('mini-apps', 'build/mini-apps', {
    recursive: true,
    filter: file => !/\.(ts|json)$/.test(file),
  });
  await build({
    ...MINI_APP_BUNDLING,
    entryPoints: scripts.map(file => path.join('mini-apps', file)),
    outbase: 'mini-apps',
    outdir: 'build/mini-apps',
  });
}

main().catch(exitWithReason);
