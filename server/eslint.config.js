import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** Forbids `files` to import from the listed directories, and from development and test code. */
function restrictImports(files, directories) {
  const regex = `^\\.{1,2}/(\\.\\./)*(${['dev', 'test', 'bench', ...directories].join('|')})/`;
  const message = 'Imports run one way; see docs/architecture.md.';
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] } };
}

export default defineConfig(
  globalIgnores(['dist', '.data']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  // A worker thread cannot load TypeScript on Node 20, so these files are typed with JSDoc.
  { files: ['src/**/*.worker.js'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  restrictImports(['src/**'], []),
  restrictImports(['src/{jobs,telephony,agent,realtime}/**'], ['routes', 'middleware']),
  restrictImports(['src/services/**'], ['routes', 'middleware', 'jobs', 'realtime', 'telephony', 'agent']),
  restrictImports(
    ['src/db/**'],
    ['routes', 'middleware', 'jobs', 'realtime', 'telephony', 'agent', 'services'],
  ),
  restrictImports(
    ['src/{channels,speech}/**', 'src/telephony/{sip,webrtc}/**'],
    ['routes', 'middleware', 'jobs', 'realtime', 'agent', 'services', 'db'],
  ),
  {
    files: ['test/**', '*.config.{js,ts}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
