import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Files in `layer` may take types, but no code, from the imports that match `banned`. */
const layer = (files, banned, message) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ regex: banned.join('|'), message, allowTypeImports: true }] }],
  },
});
const folders = (...names) => `^\\.\\.?/(.*/)?(${names.join('|')})/`;
const SCHEMAS = '^zod|^@outgrown/rules/api/';
const SQL = '^(drizzle-orm|pg$|@electric-sql)';
const OTHER_SIDE = '^(\\.\\./)+(server|app)/';

export default ts.config(
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'demo-data/', 'test-results/', 'playwright-report/', 'coverage/'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,server,rules,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['server/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/app.config.ts'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative, i18next },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-inline-styles': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['^(label|title|subtitle|hint|message|placeholder|alt|aria-label|accessibility(Label|Hint))$'] },
        },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/utils/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black|red|green|blue|gr[ae]y)$)/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  layer(['rules/**'], [OTHER_SIDE, '^(node:|react|expo|fastify)', SQL], 'Rules are pure TypeScript that both sides use.'),
  layer(['server/routes/**'], [OTHER_SIDE, SQL, folders('repositories', 'database', 'commands', 'wiring')], 'A route calls a service.'),
  layer(
    ['server/services/**'],
    [OTHER_SIDE, SQL, '^fastify', folders('routes', 'http', 'database', 'commands', 'wiring')],
    'A service calls repositories and other services.'
  ),
  layer(['server/repositories/**'], [OTHER_SIDE, folders('routes', 'http', 'services', 'commands', 'wiring')], 'A repository only stores.'),
  layer(
    ['server/database/**'],
    [OTHER_SIDE, folders('routes', 'http', 'services', 'repositories', 'commands', 'wiring')],
    'The database is the lowest layer.'
  ),
  layer(
    ['app/{screens,navigation}/**'],
    [OTHER_SIDE, SCHEMAS, folders('services', 'stores'), '^(axios|@tanstack)'],
    'A screen reaches data through hooks.'
  ),
  layer(
    ['app/components/**'],
    [OTHER_SIDE, SCHEMAS, folders('screens', 'navigation', 'hooks', 'services', 'stores'), '^(axios|@tanstack)'],
    'A component takes props and gives callbacks.'
  ),
  layer(
    ['app/{hooks,contexts}/**'],
    [OTHER_SIDE, SCHEMAS, folders('screens', 'components'), '^axios'],
    'A hook calls services and stores.'
  ),
  layer(
    ['app/services/**'],
    [OTHER_SIDE, SCHEMAS, folders('screens', 'components', 'navigation', 'hooks', 'contexts'), '^react$'],
    'A service has no React in it.'
  ),
  layer(
    ['app/{stores,utils}/**'],
    [OTHER_SIDE, SCHEMAS, folders('screens', 'components', 'hooks', 'contexts', 'services')],
    'Stores and utilities call nothing above them.'
  ),
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['scripts/**', 'bench/**'], rules: { 'no-console': 'off' } },
  prettier
);
