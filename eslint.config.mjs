import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** A directory of src/ may import from its own layer and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['sync'],
  ['store'],
  ['api'],
  ['platform'],
  ['theme', 'i18n', 'utils'],
];

function createDirectoryRegex(directories) {
  return `^\\.{1,2}/(\\.\\./)*(${directories.join('|')})(/|$)`;
}

/** Forbids `files` to import values from `directories`, and anything from adapters, dev and test code. */
function restrictImports(files, directories) {
  const message = 'Imports run one way; see docs/app.md.';
  const patterns = [
    { regex: createDirectoryRegex(['dev', 'e2e', 'server', '__tests__', 'platform/native']), message },
  ];
  if (directories.length > 0) {
    patterns.push({ regex: createDirectoryRegex(directories), message, allowTypeImports: true });
  }
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'src/api/generated', 'test-results', 'playwright-report']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Permits the declaration merging that React Navigation's types need.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(['src/**'], []),
  LAYERS.map((layer, layerIndex) =>
    restrictImports(
      layer.map((directory) => `src/${directory}/**`),
      LAYERS.slice(0, layerIndex).flat(),
    ),
  ),
  {
    files: ['src/__tests__/**', '*.{js,mjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: ['src/__tests__/**', 'e2e/**', '*.{js,mjs}'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
