import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const noServer = { regex: '(^|/)api/(src|test)/', message: 'Only the server imports the server. Share through rules/.' };
const noApp = { regex: '(^|/)app/(src|test)/', message: 'Only the app imports the app. Share through rules/.' };
const noNode = { regex: '^node:', message: 'This code also runs on the phone.' };
const noLayer = (...layers) => ({ regex: `^(\\.\\./)+(${layers.join('|')})/`, message: 'Imports run one way: see docs/architecture.md.' });
const noSql = [
  { regex: '/db/query\\.js$', allowImportNames: ['inTransaction', 'lockUntilCommit'], message: 'SQL belongs in models/.' },
  { regex: '^(pg|sql-template-tag)$', message: 'SQL belongs in models/.' },
  { regex: '^sequelize$|/db/sequelize\\.js$', importNames: ['literal', 'sequelize', 'Sequelize'], message: 'SQL belongs in models/.' },
];
const THROUGH_RECOIL = "A screen reads and writes through its entity's file in recoil/.";
const noHttp = {
  regex: '^axios$|/recoil/(server|source|entries)$|/services/session/(api|http|download|signIn)$|/services/sync/(cache|organization)$',
  message: THROUGH_RECOIL,
};
const noDownload = { regex: '/services/device/files$', importNames: ['saveFromServer'], message: THROUGH_RECOIL };

export default [
  { ignores: ['**/dist', 'app/android', 'app/ios', 'bench/.work', 'data', 'test-results'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-var': 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { ignores: ['app/src/**', 'rules/**'], languageOptions: { globals: globals.node } },
  { files: ['rules/**/*.test.js'], languageOptions: { globals: globals.node } },
  { files: ['rules/**'], ignores: ['**/*.test.js'], rules: forbid(noServer, noApp, noNode) },
  { files: ['api/**'], rules: forbid(noApp) },
  { files: ['api/src/{controllers,jobs}/**'], rules: forbid(noApp, ...noSql) },
  {
    files: ['api/src/{accounts,alerts,cases,dashboard,evidence,exports,history,inbox,mail,middleware,settings,shifts,tls}/**'],
    rules: forbid(noApp, noLayer('controllers', 'commands'), ...noSql),
  },
  { files: ['api/src/record/**'], rules: forbid(noApp, noLayer('controllers', 'commands', 'middleware')) },
  { files: ['api/src/{db,models}/**'], rules: forbid(noApp, noLayer('controllers', 'commands', 'middleware', 'record')) },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...reactNative.environments['react-native'].globals, ...globals['shared-node-browser'] },
    },
    settings: { react: { version: '19' } },
    rules: {
      ...forbid(noServer),
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  { files: ['app/src/scenes/**'], rules: forbid(noServer, noNode, noHttp, noDownload) },
  { files: ['app/src/components/**'], rules: forbid(noServer, noNode, noHttp, noDownload, noLayer('scenes', 'navigation')) },
  { files: ['app/src/{scenes,components}/**'], rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] } },
  { files: ['app/src/recoil/**'], rules: forbid(noServer, noNode, noLayer('scenes', 'navigation', 'components')) },
  { files: ['app/src/{services,utils,icons}/**'], rules: forbid(noServer, noNode, noLayer('scenes', 'navigation', 'components', 'recoil')) },
  { files: ['app/**/*.web.js'], languageOptions: { globals: globals.browser } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
];
