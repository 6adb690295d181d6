const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

module.exports = [
  { ignores: ['build/', 'coverage/', 'src/generated/', 'test-results/'] },
  ...reactNativeConfig,
  {
    rules: {
      // The project has no Flow types.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
    },
  },
  {
    files: ['*.config.js', '{__tests__,bench,dev,e2e,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,e2e}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['jest.setup.js', 'test/**'],
    languageOptions: { globals: globals.jest },
  },
];
