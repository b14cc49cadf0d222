const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const UI_DIRECTORIES = ['screens', 'components', 'navigation', 'contexts', 'hooks'].map(
  (name) => `./src/${name}`,
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'coverage/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': {
        node: { extensions: ['.js', '.mjs', '.ts', '.tsx', '.ios.ts', '.ios.tsx'] },
      },
    },
    rules: { 'no-empty': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './App.tsx', './src'], from: ['./dev', './test', './bench'] },
            { target: './src/domain', from: './src', except: ['./domain'] },
            {
              target: ['./src/storage', './src/services'],
              from: ['./src/store', ...UI_DIRECTORIES],
            },
            { target: './src/store', from: UI_DIRECTORIES },
            { target: './src/components', from: './src/screens' },
            {
              target: ['./App.tsx', './src/store', ...UI_DIRECTORIES],
              from: './src/services/device',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Domain code takes the current time as a parameter.',
        },
      ],
    },
  },
]);
