const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit');
const { withNativeWind } = require('nativewind/metro');

// Tests and uploads make and remove folders in these, which can crash Metro's file watcher.
const UNWATCHED_FOLDERS = ['backend', 'build', 'test-results'];

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the server's address into the bundle, so a new address needs a new cache.
  cacheVersion: process.env.TAPRI_SERVER_URL ?? 'dev',
  resolver: {
    blockList: UNWATCHED_FOLDERS.map(
      folder => new RegExp(`^${escapeRegExp(path.join(__dirname, folder))}\\b`),
    ),
  },
});

module.exports = withNativeWind(config, { input: './src/shared/theme/global.css', inlineRem: 16 });
