const path = require('node:path');

const publishedAsModules = [
  'kysely',
  'i18n-js',
  'make-plural',
  'p-queue',
  'p-timeout',
  'd3-',
  'internmap',
];
const publishedForMetro = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify',
];

const transformOnly = (packages) => [`/node_modules/(?!${packages.join('|')})`];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^~/(.*)$': '<rootDir>/$1' };

const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/native/'],
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { isServer: true, platform: 'web' } }] },
  transformIgnorePatterns: transformOnly([...publishedAsModules, 'expo/virtual']),
  moduleNameMapper,
};

const onPhone = (platform) => ({
  displayName: platform,
  preset: path.dirname(require.resolve(`jest-expo/${platform}/jest-preset`)),
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  // Added to the preset's transforms, which leave these files out.
  transform: {
    '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
  },
  transformIgnorePatterns: transformOnly([...publishedAsModules, ...publishedForMetro]),
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.js'],
  moduleNameMapper,
});

module.exports = {
  projects: [logic, onPhone('ios'), onPhone('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
