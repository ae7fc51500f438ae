const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the server's address into the bundle, so a new address needs a new cache.
  cacheVersion: process.env.TAPRI_SERVER_URL ?? 'dev',
});

module.exports = withNativeWind(config, { input: './src/shared/theme/global.css', inlineRem: 16 });
