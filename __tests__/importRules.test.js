import path from 'node:path';

import { listProjectFiles, readProjectFile } from '../test/projectFiles';

const IMPORT_PATTERN = /(?:\bfrom |^import |\brequire\()'([^']+)'/gm;
const PURE_PACKAGES = ['fuse.js', 'joi', 'moment', 'uuid'];
const INTERFACE_PACKAGES = [
  '@gorhom/bottom-sheet',
  '@hookform/resolvers',
  '@react-native-picker/picker',
  '@react-native-vector-icons/material-design-icons',
  '@react-navigation',
  'react',
  'react-hook-form',
  'react-i18next',
  'react-native',
  'react-native-gesture-handler',
  'react-native-paper',
  'react-native-reanimated',
  'react-native-reanimated-carousel',
  'react-native-safe-area-context',
  'react-native-toast-message',
  'react-redux',
  'uuid',
];

const sourceFiles = listProjectFiles('src').filter(file => /\.js$/.test(file));

function isWithin(modulePath, prefixes) {
  return prefixes.some(prefix => `${modulePath}/`.startsWith(`${prefix}/`));
}

/** Lists `{ file, target }`, where `target` is a package or a project path. */
function listImports(directories) {
  return ['index.js', ...sourceFiles]
    .filter(file => isWithin(file, directories))
    .flatMap(file =>
      [...readProjectFile(file).matchAll(IMPORT_PATTERN)].map(([, name]) => ({
        file,
        target: name.startsWith('.') ? path.join(file, '..', name) : name,
      })),
    );
}

function listImportsOutside(directories, allowedPrefixes) {
  return listImports(directories).filter(
    ({ target }) => !isWithin(target, allowedPrefixes),
  );
}

it('resolves a relative import to its project path', () => {
  expect(listImports(['src/application'])).toContainEqual({
    file: 'src/application/selectors.js',
    target: 'src/domain/records/records',
  });
});

it('limits the domain to pure libraries and generated data', () => {
  const allowed = ['src/domain', 'src/generated', ...PURE_PACKAGES];

  expect(listImportsOutside(['src/domain'], allowed)).toEqual([]);
});

it('keeps React and native modules out of the application layer', () => {
  const allowed = [
    'src/application',
    'src/domain',
    'src/i18n',
    'src/theme/themes',
    '@reduxjs/toolkit',
    'redux-persist',
    ...PURE_PACKAGES,
  ];

  expect(listImportsOutside(['src/application'], allowed)).toEqual([]);
});

it('limits the user interface to interface libraries', () => {
  const directories = [
    'src/App.js',
    'src/components',
    'src/hooks',
    'src/navigation',
    'src/screens',
    'src/theme',
  ];
  const allowed = ['src', ...INTERFACE_PACKAGES];

  expect(listImportsOutside(directories, allowed)).toEqual([]);
});

it('leaves importing adapters to the entry points', () => {
  const adapterImports = listImports(['src'])
    .filter(({ file }) => !isWithin(file, ['src/adapters']))
    .filter(({ target }) => isWithin(target, ['src/adapters']));

  expect(adapterImports).toEqual([]);
});

it('imports no development or test code into the app', () => {
  const developmentImports = listImports(['index.js', 'src']).filter(
    ({ target }) => isWithin(target, ['dev', 'test']),
  );

  expect(developmentImports).toEqual([]);
});

it('has no web variant of a file', () => {
  expect(sourceFiles.filter(file => file.endsWith('.web.js'))).toEqual([]);
});

it.each([
  ['a check for the web platform', 'src', /'web'|\bweb:/],
  ['a clock reading', 'src/domain', /Date\.now|new Date\(\)|utc\(\)/],
  ['a local Date getter', 'src', /\.get(FullYear|Month|Date|Day|Hours)\(/],
  ['a local-mode moment', 'src', /\bmoment\(/],
  ['a color literal', 'src/components', /'#[0-9a-f]{3,8}'|rgba?\(/i],
  ['a color literal', 'src/screens', /'#[0-9a-f]{3,8}'|rgba?\(/i],
])('finds no file with %s in %s', (description, directory, pattern) => {
  const matchingFiles = sourceFiles
    .filter(file => isWithin(file, [directory]))
    .filter(file => pattern.test(readProjectFile(file)));

  expect(matchingFiles).toEqual([]);
});
