import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { noLiteralText } from './dev/lint/no-literal-text.mjs';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** These run in Node and Chromium, so no test would notice that they fail or crawl on a phone. */
const HERMES_RESTRICTIONS = [
  ...['toSorted', 'formatToParts'].map((property) => ({
    property,
    message: 'Hermes does not implement it on every platform.',
  })),
  ...['localeCompare', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
    (property) => ({ property, message: 'It is slow in Hermes. Reuse an Intl object.' }),
  ),
  ...['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: 'Hermes has only Collator, NumberFormat and DateTimeFormat.',
  })),
  { object: 'crypto', property: 'randomUUID', message: 'Use services.generateId.' },
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'apps/mobile/{android,ios}/',
    'playwright-report/',
    'test-results/',
  ]),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{apps,bench,dev,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/domain/src/**/*.ts'],
    ignores: [...TEST_FILES, 'apps/mobile/src/platform/web/**', '**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS] },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['mock', 'doMock'].map((property) => ({
          object: 'vi',
          property,
          message: 'Test files share their modules. Pass a fake as an argument.',
        })),
      ],
    },
  },
  {
    // The rest of the server speaks only to operators and API clients.
    files: [
      'apps/mobile/src/**/*.{ts,tsx}',
      'packages/domain/src/**/*.ts',
      'apps/server/src/**/*{mail,page}*.ts',
    ],
    ignores: [...TEST_FILES, 'packages/domain/src/messages/{locales/**,languages.ts}'],
    plugins: { project: { rules: { 'no-literal-text': noLiteralText } } },
    rules: { 'project/no-literal-text': 'error' },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/{features,shared}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Pressable', 'Text', 'TextInput'],
          message: 'Use the primitives in src/ui.',
        },
      ],
    },
  },
);
