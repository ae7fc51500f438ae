const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit');
const { withNativeWind } = require('nativewind/metro');
const z = require('zod');

const { TAPRI_SERVER_URL, TAPRI_GOOGLE_MAPS_KEY } = process.env;

// Tests and uploads make and remove folders in these, which can crash Metro's file watcher.
const UNWATCHED_FOLDERS = ['backend', 'build', 'test-results'];

const defaults = getDefaultConfig(__dirname);
const babelConfig = fs.readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8');

function checkReleaseSettings() {
  if (!z.url({ protocol: /^https$/ }).safeParse(TAPRI_SERVER_URL).success) {
    throw new Error('Set TAPRI_SERVER_URL to an https address when you build a release.');
  }
}

const config = mergeConfig(defaults, {
  // Each of these changes what Babel writes, and Metro's cache would notice none.
  cacheVersion: [TAPRI_SERVER_URL, TAPRI_GOOGLE_MAPS_KEY, babelConfig].join(),
  resolver: {
    blockList: UNWATCHED_FOLDERS.map(
      folder => new RegExp(`^${escapeRegExp(path.join(__dirname, folder))}\\b`),
    ),
  },
  transformer: {
    // Gradle and Xcode both bundle through Metro, so this one check stops either build.
    getTransformOptions(entries, options, getDependencies) {
      if (!options.dev) checkReleaseSettings();

      return defaults.transformer.getTransformOptions(entries, options, getDependencies);
    },
  },
});

module.exports = withNativeWind(config, { input: './src/shared/theme/global.css', inlineRem: 16 });
