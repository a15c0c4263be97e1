const SOURCE_DIRECTORIES = '<rootDir>/(src|domain|dev|scripts)';

const sharedConfig = {
  // The two path aliases of tsconfig.json.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@domain/(.*)$': '<rootDir>/domain/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/node_modules', '/dist/'],
};

module.exports = {
  // With an empty cache, the first screen test of a run compiles the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [`${SOURCE_DIRECTORIES}/**/*.test.ts`],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: [`${SOURCE_DIRECTORIES}/**/*.test.tsx`],
      setupFilesAfterEnv: ['<rootDir>/test/jest/set-up-native-mocks.ts'],
    },
  ],
};
