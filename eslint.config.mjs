import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const product = ['./index.js', './App.js', './src', './server', './rules'];
const src = (...folders) => folders.map(folder => `./src/${folder}`);

// Each zone reads: `target` may not import `from`.
const zones = [
  {target: product, from: ['./dev', './test']},
  {target: './rules', from: ['./src', './server']},
  {target: './src', from: './server'},
  {target: './server', from: './src'},
  {target: ['./server/registers', './server/db'], from: './server/features'},
  {
    target: src('components', 'services'),
    from: src('redux', 'hooks', 'screens', 'navigations'),
  },
  {target: src('components'), from: src('services')},
  {target: src('redux'), from: src('hooks', 'screens', 'navigations')},
  {target: src('hooks'), from: src('screens', 'navigations')},
  {target: src('screens'), from: src('navigations')},
];

const phoneOnlyLibraries = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-share',
];

export default [
  {ignores: ['android', 'ios', '.cache', 'test-results']},
  js.configs.recommended,
  {
    plugins: {import: imports, react, 'react-hooks': hooks},
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: {ecmaFeatures: {jsx: true}},
      globals: globals['shared-node-browser'],
    },
    settings: {react: {version: 'detect'}, 'import/ignore': ['node_modules']},
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', {zones}],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    files: ['App.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['src/services/device/**'],
    rules: {'no-restricted-imports': ['error', {patterns: phoneOnlyLibraries}]},
  },
  {
    files: ['*.config.js', 'server/**', 'dev/**', 'test/**'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/preview/**', 'dev/bench/**', 'test/acceptance/**'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['test/app/**'], languageOptions: {globals: globals.jest}},
];
