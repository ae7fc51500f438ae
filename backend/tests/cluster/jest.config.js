const { projects } = require('../../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'backend'),
  displayName: 'cluster',
  rootDir: '../../..',
  roots: ['<rootDir>/backend/tests/cluster'],
  testPathIgnorePatterns: [],
  globalSetup: '<rootDir>/backend/tests/cluster/support/installRelease.js',
  // Each file runs several processes of its own.
  maxWorkers: 1,
  testTimeout: 120_000,
};
