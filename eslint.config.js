import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TECHNOLOGIES = ['vision', 'db', 'jobs', 'files', 'mail', 'push', 'weather', 'web'];
const FEATURES = [
  'accounts',
  'analysis',
  'backup',
  'chat',
  'notifications',
  'offers',
  'outfits',
  'pictures',
  'scans',
  'shops',
  'sync',
  'trends',
];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const forbidImports = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.venv/', '.cache/', 'app/ios/', 'app/android/']),
  { files: ['app/**/*.{js,ts,tsx}'], extends: [expo] },
  { files: ['app/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['app/**/*.{js,ts,tsx}'],
    // The type checker already resolves imports, and these rules would parse every dependency again.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx,mjs}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-require-imports': 'off', '@typescript-eslint/no-explicit-any': 'off' },
  },
  forbidImports(['contract/**'], '^@outfit/|/(app|server)/', 'The contract imports nothing of ours.'),
  forbidImports(
    ['app/**'],
    '^@outfit/server|/server/src/',
    'The app reaches the server only through the contract.',
  ),
  forbidImports(['server/**'], '^@outfit/app|/app/src/', 'The server shares only the contract with the app.'),
  forbidImports(
    [`server/src/{${FEATURES}}/**`],
    '^(\\.\\./)+cli/|/app/src/',
    'Features do not import the command line.',
  ),
  forbidImports(
    [`server/src/{${TECHNOLOGIES}}/**`],
    `^(\\.\\./)+(cli|${FEATURES.join('|')})(/|$)|/app/src/`,
    'Technology modules do not import features.',
  ),
);
