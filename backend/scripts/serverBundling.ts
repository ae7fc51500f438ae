import type { BuildOptions } from 'esbuild';

import { dependencies } from '../package.json';

export const SERVER_BUNDLING = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript, which Node cannot load.
  external: Object.keys(dependencies).filter(name => name !== '@tapri/contract'),
} satisfies BuildOptions;
