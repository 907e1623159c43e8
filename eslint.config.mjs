import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.*', 'e2e/**'];

const folders = (...names) => ({
  regex: `^(\\.\\.?/)+(${names.join('|')})/`,
  message: 'Imports run one way: dev -> src, server -> domain.',
});

const forbid = (files, ...patterns) => ({
  files,
  ignores: [...tests, 'domain/api/yup.ts'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns,
        paths: [
          { name: 'yup', message: 'domain/api/yup gives errors as codes.' },
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import one icon; the root adds 1.9 MB to the bundle.',
          },
        ],
      },
    ],
  },
});

export default defineConfig(
  { ignores: ['android', 'ios', 'dist', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // A forgotten await inside a transaction would commit half of it.
    files: ['server/**/*.ts'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['**/*.js', ...tests],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  forbid(
    ['index.js', 'App.tsx', 'src/**'],
    folders('dev', 'server', 'e2e', 'bench'),
  ),
  forbid(['server/**'], folders('dev', 'src', 'e2e', 'bench')),
  forbid(['domain/**'], folders('dev', 'src', 'server', 'e2e', 'bench'), {
    regex: '^(node:|react)',
    message: 'The domain is pure: no I/O, React or Node.',
  }),
);
