const preset = require('@react-native/jest-preset');

// Name prefixes of the packages that ship ES modules, JSX or Flow.
const UNCOMPILED_PACKAGES = [
  '@bam.tech',
  '@react-native',
  '@react-navigation',
  'react-native',
  'standard-navigation',
  'uuid',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    testEnvironment: '<rootDir>/test/app/support/environment.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    transform: {
      '/test/helpers/[^/]+\\.js$':
        '<rootDir>/test/app/support/helperTransformer.cjs',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  // The first test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 180_000,
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: 2,
  // Restarts a worker between files. Its heap would otherwise grow past 2 GB.
  workerIdleMemoryLimit: '768MB',
};
