import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'server',
    'test-results',
    'src/services/api/schema.ts',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      // tsc checks imports; these rules would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.strict],
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx', 'dev/**/*.ts', 'dev/**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@expo/vector-icons',
              message: 'The index bundles every icon font. Use Icon.',
            },
            {
              name: 'react-native',
              importNames: ['Alert', 'Text'],
              message: 'Use ConfirmSheet and AppText.',
            },
          ],
          patterns: [
            {
              group: ['**/dev/**', '**/test/**', '@test/**'],
              message: 'The release must build without dev/ and test/.',
            },
          ],
        },
      ],
    },
  },
]);
