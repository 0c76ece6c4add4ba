const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const i18next = require('eslint-plugin-i18next');
const importX = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const typescript = require('typescript-eslint');

// Highest first. A directory imports only from its own directory and from lower layers.
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/features'],
  ['src/stores', 'src/components'],
  ['src/api', 'src/services'],
  ['src/theme', 'src/i18n', 'src/utils'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const TEST_FILES = ['src/__tests__/**', 'test/**', 'e2e/**'];

module.exports = defineConfig(
  globalIgnores([
    'server',
    'src/api/generated',
    '**/dist',
    '**/.expo',
    'ios',
    'android',
    '**/expo-env.d.ts',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.json' })],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/internal-regex': '^@(dev|test)?/',
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: TEST_FILES,
    extends: [i18next.configs['flat/recommended']],
    rules: {
      'no-console': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['app', 'src'], from: ['dev', 'test'] },
            {
              target: [
                'app',
                'src/screens',
                'src/features',
                'src/stores',
                'src/components',
                'src/api',
              ],
              from: 'src/services/adapters',
            },
          ],
        },
      ],
    },
  },
);
