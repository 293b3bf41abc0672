import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TOOLING_IMPORTS = {
  regex: '(^|/)(dev|test|bench)(/|$)',
  message: 'Production code must not import dev/, test/ or bench/.',
};

/** Returns a config block that forbids the imports matching `regex`, and all tooling imports, in `files`. */
function restrictImports(files, regex, message) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, { regex, message }] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'frontend/{ios,android}', 'dev/public', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse every imported package. The bundler and Node report the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{backend,bench,dev,scripts,test}/**', 'frontend/plugins/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  // Playwright reads a fixture's dependencies from its destructured parameter, even when there are none.
  { files: ['test/{e2e,screenshots}/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['test/frontend/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{frontend,backend}/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }] },
  },
  restrictImports(
    ['core/**/*.js'],
    '^(node:|react|expo)|/(frontend|backend)(/|$)',
    'core/ has no I/O and no React.',
  ),
  restrictImports(
    ['frontend/{screens,components,navigation}/**/*.js'],
    '/(api|services)/',
    'Screens reach services through the store.',
  ),
  restrictImports(
    ['frontend/stores/**/*.js'],
    '^(react-native|expo)|/(api|services|screens|components|navigation)/',
    'Stores use only core/ and the injected services.',
  ),
  restrictImports(['backend/app/routes/**/*.js'], '^pg$|/models/', 'Routes call services, not models.'),
  restrictImports(['backend/app/services/**/*.js'], '/routes/', 'Services must not import routes.'),
  restrictImports(['backend/app/models/**/*.js'], '/(routes|services)/', 'Models contain only SQL.'),
  {
    files: ['{core,frontend}/**/*.js'],
    ignores: ['frontend/services/clock.js', 'frontend/public/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Only the clock service reads the system time.',
        },
      ],
    },
  },
]);
