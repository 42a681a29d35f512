// Expected dates and times in tests are written in UTC.
process.env.TZ = 'UTC';

/** Builds a Jest project for one platform preset of jest-expo. */
function createProject(preset, testMatch, testPathIgnorePatterns) {
  return {
    preset,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    setupFilesAfterEnv: ['<rootDir>/tests/hermesBuiltIns.ts', '<rootDir>/tests/setup.ts'],
    testMatch,
    testPathIgnorePatterns,
  };
}

// Platform-independent tests run once, under the iOS preset. Adapter tests run under both presets,
// unless the file name ends in .ios.test or .android.test.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('jest-expo/ios', ['**/*.test.{ts,tsx}'], ['\\.android\\.test\\.']),
    createProject(
      'jest-expo/android',
      ['**/src/adapters/**/*.test.{ts,tsx}', '**/*.android.test.{ts,tsx}'],
      ['\\.ios\\.test\\.'],
    ),
  ],
};
