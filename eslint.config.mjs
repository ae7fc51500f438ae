import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const JEST_TESTS = ['**/*.test.{ts,tsx}'];
const UNTYPED = [...JEST_TESTS, 'test/**', 'backend/tests/**', '**/*.{js,mjs}', '*.config.ts'];

const features = readdirSync(`${import.meta.dirname}/src/features`);

// A backend module imports only from the layers before its own. Any module may use any table.
const moduleLayers = [
  'activity app-links counts journal media mini-apps places presence prices revisions tiles weather',
  'auth faith messages rides',
  'bills profiles receipts search stars',
  'cards friends health investing posts',
  'blocks calls close-friends conversations sending',
  'catch-up groups notifications',
  'activity-list moderation',
  'bulletins deletion export',
  'pages restore',
  'invites',
].map(layer => layer.split(' '));

const moduleZones = moduleLayers.flatMap((layer, depth) =>
  layer.map(name => ({
    target: `./backend/src/modules/${name}`,
    from: './backend/src/modules/**',
    except: [
      '**/*.tables.ts',
      ...[name, ...moduleLayers.slice(0, depth).flat()].map(lower => `**/modules/${lower}/**`),
    ],
    message: 'A module imports only from earlier layers.',
  })),
);

// Imports run one way: entry → core → features → shared → contract.
const zones = [
  { target: './contract', from: ['./src', './backend'] },
  { target: './src/shared', from: ['./src/features', './src/core'] },
  { target: './src/features', from: './src/core' },
  { target: './src/native', from: ['./src/features', './src/core'] },
  { target: './backend/src', from: './src' },
  { target: './src', from: './backend' },
  {
    target: ['./src/core', './src/features', './src/shared'],
    from: './src/native',
    message: 'Only an entry imports src/native. Call useDevice() instead.',
  },
  {
    target: ['./index.ts', './src', './contract', './backend/src'],
    from: ['./dev', './backend/dev'],
    message: 'Stand-ins are handed in by a dev entry.',
  },
  ...moduleZones,
  ...features.map(feature => ({
    target: [
      './src/core',
      ...features.filter(other => other !== feature).map(other => `./src/features/${other}`),
    ],
    from: `./src/features/${feature}`,
    except: ['./index.ts'],
    message: 'Reach a feature through its index.ts.',
  })),
];

export default defineConfig(
  globalIgnores(['android', 'ios', '**/build', 'backend/.bench', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/internal-regex': '^@(config|core|features|native|shared|test)/',
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@tapri/**', group: 'external' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      // An adapter may be async only because its interface is.
      '@typescript-eslint/require-await': 'off',
      // Objects here come from factories and never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  { files: ['src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['src/**', 'contract/**', 'backend/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/**', 'contract/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro bundles all of it. Import date-fns/<function>.' },
      ],
    },
  },
  {
    files: UNTYPED,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: JEST_TESTS, extends: [jest.configs['flat/recommended']] },
);
