import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const forbid = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

/** The app's folders, lowest first. Each imports only from itself and those before it. */
const FLOORS = [
  'constants',
  'locales',
  'utils',
  'api',
  'catalogue',
  'stores',
  'hooks',
  'components',
  'screens',
  'navigation',
];
const NOT_ON_A_PHONE = ['node:*', '**/server/**'];
const floorsAbove = (floor) =>
  FLOORS.slice(FLOORS.indexOf(floor) + 1).flatMap((above) => [`@/${above}`, `../**/${above}/*`]);

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android', '.data']),
  expo,
  {
    // The compiler already resolves imports, and these rules parse every dependency again.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: {
      ...tseslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-duplicate-imports': 'error',
    },
  },
  { files: ['core/src/**'], rules: forbid('node:*', 'react', 'react-native', 'expo*') },
  {
    files: ['app/**'],
    ignores: ['app/test/**', 'app/plugins/**', 'app/*.config.*'],
    rules: forbid(...NOT_ON_A_PHONE),
  },
  ...FLOORS.map((floor) => ({ files: [`app/${floor}/**`], rules: forbid(...NOT_ON_A_PHONE, ...floorsAbove(floor)) })),
]);
