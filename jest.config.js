const { availableParallelism } = require('node:os');

// These packages ship JSX, Flow, pictures or only ES modules, so Jest has to transform them.
const UNCOMPILED_APP_PACKAGES = [
  '@?react-native',
  '@lobehub/fluent-emoji-3d',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'nativewind',
  'react-error-boundary',
  'thumbhash',
  'uuid',
];

const UNCOMPILED_BACKEND_PACKAGES = [
  '@borewit',
  '@tokenizer',
  'archiver',
  'compress-commons',
  'crc32-stream',
  'exiftool-vendored/dist/ExiftoolPath',
  'file-type',
  'is-stream',
  'osm-pbf-parser-node',
  'strtok3',
  'thumbhash',
  'token-types',
  'uint8array-extras',
  'uuid',
  'zip-stream',
];

// Looking up a global is slow in Jest's sandbox, and Drizzle, zod and React do so all the time.
const BUSY_GLOBALS = ['Array', 'JSON', 'Map', 'Math', 'Object', 'Set'];

module.exports = {
  testTimeout: 120_000,
  // Each backend test file has a pool of its own, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A rate limiter's timers keep each finished backend file in memory. A worker that has grown to
  // gigabytes also takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '800MB',
  testSequencer: '<rootDir>/test/sequencer.js',
  projects: [
    {
      displayName: 'app',
      sandboxInjectedGlobals: BUSY_GLOBALS,
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['<rootDir>/src', '<rootDir>/contract'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      // With the real time, a test that waits an hour would sometimes pass midnight.
      fakeTimers: { enableGlobally: true, now: new Date(2027, 0, 10, 12).getTime() },
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_APP_PACKAGES.join('|')})`],
    },
    {
      displayName: 'backend',
      sandboxInjectedGlobals: BUSY_GLOBALS,
      roots: ['<rootDir>/backend/tests', '<rootDir>/test/sync'],
      testPathIgnorePatterns: ['<rootDir>/backend/tests/cluster'],
      resolver: '<rootDir>/backend/tests/support/resolver.js',
      transform: {
        '/(backend|contract|node_modules)/.+\\.[jt]s$': [
          'babel-jest',
          { configFile: './backend/babel.config.js' },
        ],
        // The sync test also runs the app's chat engine.
        '\\.ts$': 'babel-jest',
      },
      transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_BACKEND_PACKAGES.join('|')})`],
    },
  ],
};
