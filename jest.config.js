const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@dr.pogodin',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  setupFilesAfterEnv: ['./test/setupAfterEnv.js'],
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  },
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  // With a cold cache, the first test of a file waits for Babel.
  testTimeout: 180000,
  moduleNameMapper: {
    // Metro resolves this package to its source.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
  ],
};
