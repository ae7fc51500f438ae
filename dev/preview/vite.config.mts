import path from 'node:path';

import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const PREVIEW = import.meta.dirname;
const ROOT = path.join(PREVIEW, '../..');

// React Native libraries keep their browser code in `.web.js` files, and ship JSX in `.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const JS_AS_JSX = { '.js': 'jsx' } as const;

const MAY_HOLD_WORKLETS = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;

/** Reanimated finds what an animation depends on through this Babel plugin. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: MAY_HOLD_WORKLETS },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code;
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };

  return {
    root: PREVIEW,
    cacheDir: path.join(ROOT, 'build/preview-cache'),
    plugins: [worklets()],
    define,
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
      tsconfigPaths: true,
    },
    oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
    css: { postcss: { plugins: [tailwindcss(path.join(ROOT, 'tailwind.config.js'))] } },
    server: { host: '127.0.0.1' },
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: JS_AS_JSX,
        transform: { define },
        plugins: [worklets()],
      },
    },
    build: {
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page => path.join(PREVIEW, page)),
        moduleTypes: JS_AS_JSX,
      },
    },
  };
});
