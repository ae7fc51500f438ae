import type { BuildOptions } from 'esbuild';

export const MINI_APP_BUNDLING = {
  bundle: true,
  format: 'esm',
  target: 'es2021',
} satisfies BuildOptions;
