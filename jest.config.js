const preset = require('@react-native/jest-preset');

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  transform: {...preset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@dr.pogodin|immer|react-redux|@reduxjs|redux-remember))',
  ],
  // A cold run spends most of its first test compiling React Native.
  testTimeout: 240_000,
};
