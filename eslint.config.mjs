import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NO_TOOLING = {
  regex: '^(@dev|@test)/|^(\\.\\./)+(dev|test)/|^node:|^react-dom|^react-native-web',
  message: 'The app must run with dev/ and test/ deleted, and without Node or a browser.',
};
const NO_NATIVE = { regex: '^@native/|/native/', message: 'Only App.tsx imports src/native.' };
const NO_UI = { regex: '^@ui/|/ui/', message: 'Imports go from ui to data to domain.' };
const NO_DATA = {
  regex: '^@data/|/data/|^react($|-)|^@react|^@reduxjs',
  message: 'src/domain is pure: no React, no store and no I/O.',
};
const NO_FEATURE_INTERNALS = {
  regex: '^@ui/features/[^/]+/',
  message: 'Import another feature through its index.ts, and your own by relative path.',
};
const NO_FEATURES = { regex: '^@ui/(features|app)/', message: 'Shared code imports no feature.' };

const MISSING_ON_HERMES = 'Hermes does not provide it.';

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'watch', 'server', 'output', 'vendor']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['App.tsx', '{src,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  restrictImports(['App.tsx', 'src/native/**'], []),
  restrictImports(['src/domain/**'], [NO_NATIVE, NO_UI, NO_DATA]),
  restrictImports(['src/data/**'], [NO_NATIVE, NO_UI]),
  restrictImports(['src/ui/**'], [NO_NATIVE, NO_FEATURE_INTERNALS]),
  restrictImports(['src/ui/shared/**'], [NO_NATIVE, NO_FEATURES]),
  {
    files: ['App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'navigator', 'location', 'process'],
        ...['TextDecoder', 'Buffer', 'crypto', 'structuredClone'].map(name => ({
          name,
          message: MISSING_ON_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_ON_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'AbortSignal', property: 'timeout', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'Segmenter', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'ListFormat', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'RelativeTimeFormat', message: MISSING_ON_HERMES },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/ui/shared/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
          message: 'Colour literals belong in src/ui/shared/theme.',
        },
        { selector: "Literal[value='web']", message: 'The app is built for the phone alone.' },
      ],
    },
  },
);
