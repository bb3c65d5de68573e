import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const toolingImports = {
  regex: '^(\\.\\./)+(dev|e2e|bench|test)/|^@pertinho/(preview|[^/]+/test/)',
  message: 'Production code imports nothing from dev/, e2e/, bench/ or test/.',
};
const appImports = {
  regex: '^@pertinho/(api|mobile|web)|^(\\.\\./)+apps/',
  message: 'Apps share code only through packages/shared, which imports no app.',
};
const entryLayerImports = {
  regex: '^(\\.\\./)+(routes|realtime|jobs|middleware|cli)/',
  message: 'Routes, socket handlers, jobs and commands call services, never the reverse.',
};
const serviceImports = {
  regex: '^(\\.\\./)+services/',
  allowTypeImports: true,
  message: 'Repositories and adapters call no service.',
};
const repositoryImports = {
  regex: '^(\\.\\./)+database/repositories/',
  allowTypeImports: true,
  message: 'Routes, socket handlers and jobs reach repositories through a service.',
};

function restrictImports(files, ...layerPatterns) {
  const patterns = [toolingImports, appImports, ...layerPatterns];
  return {
    files: [files],
    ignores: ['**/*.test.*', '**/test/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'playwright-report']),
  js.configs.recommended,
  { files: ['{apps/mobile,dev/preview}/**'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['apps/api/src/cli/**'], rules: { 'no-console': 'off' } },
  restrictImports('{apps,packages}/**/*.{ts,tsx}'),
  restrictImports('apps/api/src/{routes,realtime,jobs}/**/*.ts', repositoryImports),
  restrictImports('apps/api/src/services/**/*.ts', entryLayerImports),
  restrictImports('apps/api/src/{database,adapters}/**/*.ts', entryLayerImports, serviceImports),
);
