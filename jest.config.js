// These packages ship ES modules, Flow or JSX.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  // The first render of a run waits for Babel to transform React Native.
  testTimeout: 60_000,
};
