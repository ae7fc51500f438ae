import { cp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../package.json';
import { exitWithReason } from '../src/exit';
import { MINI_APP_BUNDLING } from './miniAppBundling';

async function main(): Promise<void> {
  await rm('build', { recursive: true, force: true });

  await build({
    entryPoints: { server: 'src/main.ts', cli: 'src/cli/main.ts' },
    outdir: 'build/bin',
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    // The contract is TypeScript, which Node cannot load.
    external: Object.keys(dependencies).filter(name => name !== '@tapri/contract'),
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
