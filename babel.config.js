// Relative, because every checkout on a computer shares one Metro cache.
const ALIASES = {
  '@config': './src/config',
  '@core': './src/core',
  '@features': './src/features',
  '@native': './src/native',
  '@shared': './src/shared',
  '@test': './test',
};

// Metro puts off loading a named import until its first use, but not a default import like these.
const LAZY_LIBRARIES = [
  '@react-native-community/datetimepicker',
  'react-native-contacts',
  'react-native-incall-manager',
  'react-native-maps',
  'react-native-share',
  'react-native-video',
];

module.exports = {
  presets: [
    ['module:@react-native/babel-preset', { lazyImportExportTransform: LAZY_LIBRARIES }],
    'nativewind/babel',
  ],
  plugins: [
    ['module-resolver', { alias: ALIASES, cwd: __dirname, extensions: ['.ts', '.tsx'] }],
    [
      'transform-inline-environment-variables',
      { include: ['TAPRI_SERVER_URL', 'TAPRI_GOOGLE_MAPS_KEY'] },
    ],
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
};
