module.exports = {
  displayName: 'android',
  rootDir: '../..',
  roots: ['<rootDir>/test/android'],
  testMatch: ['**/*.test.ts'],
  // Metro and kotlinc each use several cores and can run for minutes.
  maxWorkers: 1,
  testTimeout: 900_000,
};
