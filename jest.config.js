const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

// Workers inherit TZ. `npm run test:zones` sets it to repeat the date-dependent suites.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const esModulePackages = ['d3-', 'internmap'];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: { ...expoPreset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esModulePackages.join('|')}|`),
  ),
};

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/platform/'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/platform/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-react-native.ts'],
    },
  ],
};
