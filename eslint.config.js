import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const noServer = { group: ['@pacemark/api', '**/api/src/**'], message: 'Share it through domain.' };
const noApp = { group: ['@pacemark/app', '**/app/**'], message: 'Share it through domain.' };

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.toolchain/', '.cache/', 'data/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['{domain,api,app}/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },

  // Imports point one way: app → domain ← api, and features → the app's shared layers.
  {
    files: ['domain/src/**'],
    rules: forbid({
      regex: '^(?!zod$|quickselect$|\\.{1,2}/)',
      message: 'domain is pure: nothing with I/O.',
    }),
  },
  { files: ['api/src/**'], rules: forbid(noApp) },
  {
    files: ['app/src/**'],
    extends: [reactHooks.configs.flat.recommended],
    rules: forbid(noServer),
  },
  {
    files: ['app/src/{ui,charts,api,theme,format}/**'],
    rules: forbid(noServer, {
      group: ['**/features/**', '**/navigation/**'],
      message: 'Shared layers do not depend on features.',
    }),
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Colours live in the theme.' },
      ],
    },
  },

  {
    files: ['**/test/**', 'e2e/**', 'app/*.js'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
);
