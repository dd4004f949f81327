const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const accessibilityPlugin = require('eslint-plugin-react-native-a11y');

/** Imports point one way: a directory may import only those that follow it, and the shared leaves. */
const DIRECTORY_ORDER = ['app', 'components', 'hooks', 'context', 'services', 'domain'];
const LEAF_DIRECTORIES = ['constants', 'i18n', 'theme'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'tools'];
const SHIPPED_FILES = [
  'index.ts',
  `{${[...DIRECTORY_ORDER, ...LEAF_DIRECTORIES, 'modules'].join()}}/**/*.{ts,tsx}`,
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const importZones = [
  ...DIRECTORY_ORDER.slice(1).map((directory, index) => ({
    target: directory,
    from: DIRECTORY_ORDER.slice(0, index + 1),
  })),
  { target: LEAF_DIRECTORIES, from: DIRECTORY_ORDER.filter((directory) => directory !== 'domain') },
  { target: 'domain', from: ['i18n', 'theme', 'modules'] },
  { target: ['index.ts', 'modules', ...DIRECTORY_ORDER, ...LEAF_DIRECTORIES], from: UNSHIPPED_DIRECTORIES },
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'output/',
    'ios/',
    'android/',
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
    'services/storage/migrations/',
  ]),
  expoConfig,
  {
    settings: {
      'import/external-module-folders': [`${__dirname}/node_modules`],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      ...accessibilityPlugin.configs.basic.rules,
      // A hint would be read after every element; labels carry the whole meaning instead.
      'react-native-a11y/has-accessibility-hint': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': [
        'error',
        {
          property: 'toSorted',
          message: 'Hermes has no Array.prototype.toSorted; copy the array and sort it.',
        },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|node:)', message: 'domain/ is pure TypeScript.' }] },
      ],
    },
  },
]);
