const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');

/** The directories of `app/`. A layer imports only from the layers after it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'navigation',
  'theme',
  'runtime',
  'stores',
  'storage',
  'services',
  'domain',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const SHIPPED_FILES = ['index.ts', 'App.tsx', '{app,modules,plugins}/**/*.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./app/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./app/${upperLayer}`),
  message: `app/${layer} must not import from a layer above it.`,
}));
const developmentZone = {
  target: ['./index.ts', './App.tsx', './app', './modules', './plugins'],
  from: ['./dev', './test', './bench'],
  message: 'Shipped code must not import development code.',
};

const rootImports = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  message: 'Import one function, icon set or font weight; the root import bundles all of them.',
};
const androidImports = {
  regex:
    'services/android/|/modules/|^(@react-native-async-storage/|@react-native-community/datetimepicker|' +
    'react-native-(image-colors|modal-datetime-picker)|' +
    'expo-(clipboard|file-system|haptics|image-picker|localization|navigation-bar|notifications|task-manager))',
  message: 'Only app/services/android imports native modules and phone-only libraries.',
};
const platformImports = {
  regex: '^(react|expo|@expo|@react|zustand)',
  message: 'The domain layer has no React, React Native, Expo or store dependency.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['android/', '**/dist/', '**/.expo/', 'coverage/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // tsc checks exports; these rules would parse every dependency to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/!(fakes)/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
      ...restrictImports(rootImports, androidImports),
    },
  },
  {
    files: ['index.ts', 'app/services/android/**/*.{ts,tsx}'],
    rules: restrictImports(rootImports),
  },
  {
    files: ['app/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(rootImports, androidImports, platformImports),
  },
  {
    ...jestPlugin.configs['flat/recommended'],
    files: [...TEST_FILES, 'test/{setup,support}/**/*.{js,ts,tsx}'],
  },
]);
