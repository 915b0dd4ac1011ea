// Packages that publish ES modules, JSX or Flow, which Jest cannot load untransformed.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@invertase',
  '@noble',
  '@notifee',
  '@reduxjs',
  'd3-[^/]+',
  'fit-file-parser',
  'immer',
  'internmap',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

// Workers inherit this, so dates render identically on every machine.
process.env.TZ = 'UTC';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/jestEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
};
