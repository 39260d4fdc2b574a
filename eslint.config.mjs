import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const OFFLINE_MESSAGE = 'The app is offline: nothing leaves the device.';

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'screenshots', 'test-results'] },
  js.configs.recommended,
  typescriptEslint.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js', '**/*.cjs', 'src/content/contentFiles.ts'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['scripts/benchmark/pageProbes.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'].map(name => ({
          name,
          message: OFFLINE_MESSAGE,
        })),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        { name: 'globalThis', message: 'Pass a service to App instead.' },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Linking', property: 'openURL', message: OFFLINE_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='uri']", message: OFFLINE_MESSAGE },
        {
          selector: "Property[key.name='fontWeight']",
          message: 'Android ignores a custom font with a fontWeight: use a fontFamily.',
        },
      ],
    },
  },
);
