const js = require('@eslint/js');
const i18next = require('eslint-plugin-i18next');
const importPlugin = require('eslint-plugin-import');
const jest = require('eslint-plugin-jest');
const perfectionist = require('eslint-plugin-perfectionist');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const hermesParser = require('hermes-eslint');

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];
const PRODUCTION_FILES = ['index.js', '{src,web,modules}/**/*.{js,jsx}'];
const SIBLING_IMPORTS = { regex: '^\\./', message: 'Import modules in src/ through the @/ alias.' };
const REACT_IMPORTS = { group: ['react', 'react-*', '@react-*/*', '@rneui/*'] };

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'server/', 'dist/', '**/test-results/', '**/*.d.ts'] },
  {
    files: ['**/*.{js,jsx,mjs}'],
    extends: [js.configs.recommended, react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: { import: importPlugin, perfectionist },
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules', 'modules/[^/]+/src/Native'],
      'import/resolver': { alias: { map: [['@', './src']], extensions: ['.js', '.jsx', '.mjs', '.json'] } },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'padding-line-between-statements': [
        'error',
        { blankLine: 'always', prev: ['const', 'let', 'block-like'], next: '*' },
        { blankLine: 'any', prev: ['const', 'let'], next: ['const', 'let'] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/named': 'error',
      'perfectionist/sort-imports': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index'], 'unknown'],
          internalPattern: ['^@/'],
        },
      ],
      'perfectionist/sort-named-imports': 'error',
      'react/jsx-sort-props': ['error', { callbacksLast: true, reservedFirst: true, shorthandFirst: true }],
      'react/prop-types': 'off',
    },
  },
  {
    files: ['{src,web,dev}/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/exhaustive-deps': 'error', 'react-hooks/rules-of-hooks': 'error' },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './test', './e2e'] },
            { target: ['./src', './index.js', './modules'], from: './web' },
          ],
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['aria-label', '.*Label', 'label', 'title', 'message', 'placeholder', 'hint'] },
        },
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Use a color token from src/theme/ instead of a color literal.',
        },
      ],
    },
  },
  { files: ['src/**/*.{js,jsx}'], rules: { 'no-restricted-imports': ['error', { patterns: [SIBLING_IMPORTS] }] } },
  {
    files: ['src/{stimulation,realtime}/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [SIBLING_IMPORTS, REACT_IMPORTS] }] },
  },
  {
    // React Native's codegen reads a TurboModule's interface from Flow syntax.
    files: ['modules/*/src/Native*.js'],
    languageOptions: { parser: hermesParser },
    rules: {
      'import/no-duplicates': 'off',
      'perfectionist/sort-imports': 'off',
      'perfectionist/sort-named-imports': 'off',
    },
  },
  { files: ['{web,dev/preview,e2e,benchmarks}/**'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.config.js', '**/*.mjs', '{e2e,benchmarks,scripts}/**'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    languageOptions: { globals: globals.node },
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
]);
