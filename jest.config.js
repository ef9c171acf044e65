const preset = require('@react-native/jest-preset');

/** Prefixes of the packages that resolve to ES modules or untranspiled source under Jest. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@bugsnag',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  transform: {
    // Jest evaluates CommonJS, in which `import()` throws.
    '/src/utils/.+\\.ts$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
    ...preset.transform,
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpJest.ts'],
  // The first render of a suite includes transforming React Native when the cache is empty.
  testTimeout: 30_000,
};
