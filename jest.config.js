const preset = require('@react-native/jest-preset');

const runningAs = (platform, testFiles) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: platform},
  roots: ['<rootDir>/test/app'],
  setupFiles: ['@shopify/flash-list/jestSetup'],
  testMatch: [`**/${testFiles}.test.js`],
  transform: {...preset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@dr.pogodin|@shopify/flash-list|immer|react-redux|@reduxjs|redux-remember))',
  ],
});

module.exports = {
  projects: [
    runningAs('ios', '*'),
    runningAs('android', '{releaseEntry,backNavigation,insets,screenReader}'),
  ],
  // A cold run spends most of its first test compiling React Native.
  testTimeout: 240_000,
};
