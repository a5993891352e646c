import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

// A layer may import only from its own row and the rows below it.
const LAYERS = [
  ['app', 'web'],
  ['components'],
  ['hooks'],
  ['contexts', 'api', 'stores', 'device'],
  ['utils'],
  ['types'],
];

const APP_ONLY = [...LAYERS.slice(0, 4).flat(), 'theme', 'locales'];

const forbidImports = (folders, forbidden, ...patterns) => ({
  files: folders.map((folder) => `${folder}/**/*.{ts,tsx}`),
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...forbidden.map((folder) => `@/${folder}/*`), ...patterns] },
    ],
  },
});

const globals = (...names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

export default defineConfig([
  globalIgnores(['dist', '.expo']),
  expo,
  { rules: { 'no-console': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'bench/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  ...LAYERS.map((folders, row) => forbidImports(folders, ['backend', ...LAYERS.slice(0, row).flat()])),
  forbidImports(['backend'], APP_ONLY),
  forbidImports(['backend/controllers'], APP_ONLY, '**/models/**'),
  { files: ['**/*.cjs'], languageOptions: { globals: globals('__dirname') } },
]);
