const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Builds a rule that forbids `files` to import dev code, test code, or any of `directories`. */
function forbidImports(files, directories = []) {
  const regex = `^\\.{1,2}/(.*/)?(${['dev', 'tests', ...directories].join('|')})(/|$)`;
  const message = 'This import points against the dependency direction in docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['backend/', 'src/api/generated/', '**/dist/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // These rules parse every imported package, and tsc already reports what they find.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbidImports(['index.ts', 'App.tsx', 'src/**', 'web/**']),
  forbidImports(['src/{components,hooks}/**'], ['screens']),
  forbidImports(['src/{api,services,stores}/**'], ['screens', 'navigation', 'components', 'hooks']),
  forbidImports(['src/domain/**'], ['screens', 'navigation', 'components', 'hooks', 'stores', 'services', 'adapters']),
]);
