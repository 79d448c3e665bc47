const androidPreset = require('jest-expo/android/jest-preset');

/** Packages that publish ES modules or Flow and so need Babel. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  '@expo',
  'nanoid',
  'match-sorter',
  'react-error-boundary',
  'reanimated-color-picker',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['app', 'modules', 'plugins', 'test'].map((directory) => `<rootDir>/${directory}`),
  testPathIgnorePatterns: ['<rootDir>/test/android/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: '<rootDir>/test/setup/logicEnvironment.js',
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx'],
      testEnvironment: '<rootDir>/test/setup/screenEnvironment.js',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      resolver: 'react-native-worklets/jest/resolver',
      transform: androidPreset.transform,
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: [
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/test/setup/setupScreenTests.js',
      ],
    },
  ],
};
