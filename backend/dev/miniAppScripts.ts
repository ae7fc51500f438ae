import path from 'node:path';

import { build } from 'esbuild';
import { Router } from 'express';

import { MINI_APP_BUNDLING } from '../scripts/miniAppBundling';
import { MINI_APPS_FOLDER } from '../src/folders';

// In the browser preview a page is in a frame, which has no web view's bridge.
const BRIDGE_STAND_IN =
  "window.ReactNativeWebView ||= { postMessage: text => parent.postMessage(text, '*') };";

/** Compiles a mini-app's script whenever it is asked for. A release has them compiled already. */
export function miniAppScriptsRouter(): Router {
  return Router().get('/apps/:name/main.js', async (request, response) => {
    const { outputFiles } = await build({
      ...MINI_APP_BUNDLING,
      entryPoints: [path.join(MINI_APPS_FOLDER, path.basename(request.params.name), 'main.ts')],
      banner: { js: BRIDGE_STAND_IN },
      write: false,
    });

    response.type('js').send(outputFiles[0]?.text);
  });
}
