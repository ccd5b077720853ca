import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// A layer may import only the layers after it.
const APP_LAYERS = [['screens'], ['components'], ['hooks'], ['offline'], ['api', 'store'], ['helpers'], ['config']];

const LAYER_ZONES = APP_LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `./app/${directory}`),
  from: APP_LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `./app/${directory}`)
}));

const HERMES_MESSAGE = 'Hermes and React Native do not provide this API.';
const MISSING_HERMES_GLOBALS = ['TextDecoder', 'structuredClone', 'crypto'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'URL', property: 'canParse' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' }
];

const TEST_FILES = ['**/*.test.js', 'test/**/*.js'];

export default [
  { ignores: ['android/', 'ios/', 'reports/', 'dev/.data/', 'app/types/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ modules: ['node_modules', `${import.meta.dirname}/app`] })]
    },
    rules: {
      'array-callback-return': 'error',
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-duplicate-imports': 'error',
      'no-nested-ternary': 'error',
      'no-throw-literal': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }]
    }
  },
  {
    files: ['**/*.{cjs,mjs}', '**/*.config.js', 'server/**/*.js'],
    languageOptions: { globals: globals.node }
  },
  {
    files: ['index.js', '{app,dev,test}/**/*.js'],
    ...reactHooks.configs.flat.recommended,
    languageOptions: {
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', require: 'readonly' }
    }
  },
  {
    files: ['app/**/*.js', 'server/src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...LAYER_ZONES,
            { target: ['./app/*.js', './app/!(platform)/**/*'], from: './app/platform' },
            { target: ['./app', './server/src'], from: ['./dev', './test', './server/test'] }
          ]
        }
      ]
    }
  },
  {
    files: ['app/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', ...MISSING_HERMES_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(restriction => ({ ...restriction, message: HERMES_MESSAGE }))
      ]
    }
  },
  {
    files: ['dev/**/*.js', 'dev/{browser,screenshots}/**/*.mjs', 'test/browser/**/*.mjs'],
    languageOptions: { globals: globals.browser }
  },
  {
    files: TEST_FILES,
    ignores: ['server/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } }
  }
];
