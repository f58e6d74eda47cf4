import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The directories of `src/`, ordered so that each imports only from those after it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'database',
  'platform',
  'domain',
];

const RESTRICTED_PATHS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import from icons/<name>.' },
];

function restrictImports(files, forbiddenLayers) {
  const patterns = [
    { regex: '^\\.\\./', message: 'Use "@/". src/ never imports dev/ or test/.' },
    ...forbiddenLayers.map(layer => ({
      regex: `^@/${layer}/`,
      message: `This layer must not import ${layer}.`,
    })),
  ];
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_PATHS, patterns }],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    'server/',
    '.local/',
    'test-results/',
    'src/services/catalog/generated/',
  ]),
  javascript.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: { 'simple-import-sort/imports': 'error', eqeqeq: 'error' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], []),
  ...LAYERS.map((layer, index) => restrictImports([`src/${layer}/**`], LAYERS.slice(0, index))),
);
