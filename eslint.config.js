import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}'];
const toolingImports = ['**/dev/**', '**/test/**', '**/bench/**'];
const reactImports = ['react', 'react-*', 'expo', 'expo-*', '@flashcard/app/**'];
const nodeImports = ['node:*', '@flashcard/server/**'];

/** Enforces the dependency direction described in docs/architecture.md. */
function forbidImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [...toolingImports, ...patterns] }] },
  };
}

const hermesMessage = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'crypto',
      'Worker',
      'WebAssembly',
      'Buffer',
      'TextDecoder',
      'document',
      'window',
      'navigator',
      'localStorage',
    ].map((name) => ({ name, message: hermesMessage })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      ...['Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
        object: 'Intl',
        property,
      })),
    ].map((restriction) => ({ ...restriction, message: hermesMessage })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Literal[regex.flags=/v/]',
      message: 'Hermes does not implement the regular expression flag v.',
    },
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
      message: 'Hermes does not implement iterator helpers.',
    },
  ],
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '**/test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules)),
      // The type checker resolves imports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: ['app/**'],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  {
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  forbidImports(['core/src/**'], [...reactImports, ...nodeImports]),
  forbidImports(['server/src/**'], reactImports),
  forbidImports(['app/src/**', 'app/index.ts'], nodeImports),
  forbidImports(['app/src/{app,features}/**'], [...nodeImports, '**/platform/**']),
  forbidImports(['app/src/platform/**'], [...nodeImports, '**/features/**']),
  forbidImports(['app/src/{ui,services,i18n}/**'], [...nodeImports, '**/platform/**', '**/features/**']),
  {
    files: ['{core,app}/src/**/*.{ts,tsx}'],
    ignores: [...testFiles, '**/*.web.{ts,tsx}'],
    rules: hermesRules,
  },
]);
