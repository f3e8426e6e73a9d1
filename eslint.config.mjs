import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

const TESTS = ['**/__tests__/**', '**/testing/**', 'e2e/**', 'bench/**'];

const FEATURES = [
  'auth',
  'clips',
  'knocks',
  'likes',
  'live',
  'lounge',
  'party',
  'plus',
  'profiles',
  'push',
  'rooms',
  'safety',
  'sparks',
  'teams',
];

const inServer = folders => folders.map(name => `./server/src/${name}`);

export default defineConfig([
  globalIgnores(['dist', '.data', '**/.expo', 'test-results']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    // TypeScript checks these, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // A wire shape's schema and its type share one name.
    rules: { '@typescript-eslint/no-redeclare': 'off' },
  },
  {
    files: ['{core,server,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './core', from: ['./server', './mobile'] },
            { target: './mobile', from: './server' },
            { target: inServer(FEATURES), from: inServer(['flows']) },
            {
              target: inServer(['schema', 'platform', 'relay']),
              from: inServer([...FEATURES, 'flows']),
            },
            { target: inServer(['relay']), from: inServer(['schema']) },
          ],
        },
      ],
    },
  },
]);
