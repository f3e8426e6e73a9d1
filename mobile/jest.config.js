// Packages that ship syntax Node cannot run as it is.
const UNCOMPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'standard-navigation',
  'expo.*',
  '@expo.*',
  '@bugsnag',
  '@livekit',
  '@reduxjs',
  'immer',
  'react-redux',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [testMatch],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

module.exports = {
  // The first test of a cold run also waits for Babel to compile React Native.
  testTimeout: 180_000,
  // Every test runs as iOS; those of native paths also run as Android.
  projects: [
    project('ios', '**/__tests__/**/*.test.ts?(x)'),
    project('android', '**/__tests__/**/*.phone.test.ts?(x)'),
  ],
};
