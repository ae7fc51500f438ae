import path from 'node:path';

import { build } from 'esbuild';
import { Router } from 'express';

import { MINI_APP_BUNDLING } from '../scripts/miniAppBundling';
import { MINI_APPS_FOLDER } from '../src/folders';

/** Compiles a mini-app's script whenever it is asked for. A release has them compiled already. */
export function miniAppScriptsRouter(): Router {
  return Router().get('/apps/:name/main.js', async (request, response) => {
    const { outputFiles } = await build({
      ...MINI_APP_BUNDLING,
      entryPoints: [path.join(MINI_APPS_FOLDER, path.basename(request.params.name), 'main.ts')],
      write: false,
    });

    response.type('js').send(outputFiles[0]?.text);
  });
}
