const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports point down this list. */
const LAYERS = [
  'test',
  'tools',
  'dev',
  'index.tsx',
  'providers',
  'app',
  'features/shell',
  'features/library',
  'features/importing',
  'features/exporting',
  'features/breakdown',
  'features/script',
  'features/annotations',
  'features/scenes/review',
  'features/scenes/detection',
  'features/page',
  'features/categories',
  'features/settings',
  'features/project',
  'features/core',
  'components',
  'model',
  'theme',
  'utils',
];

const zones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./${above}`),
  message: 'Imports point down the list of layers in eslint.config.js.',
}));

module.exports = defineConfig([
  { ignores: ['build/', 'ios/', 'android/', 'test-results/', '**/.expo/', '**/*.generated.ts'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Rules are plain TypeScript.
    files: [
      'model/**',
      'features/scenes/detection/**',
      'features/*/rules/**',
      'features/*/*/rules/**',
    ],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@/components/*'] }],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
]);
