const expoPreset = require('jest-expo/jest-preset');

const [ignoredPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const MSW_ES_MODULES = 'msw|rettime|until-async|@open-draft';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  // Without this resolver Reanimated loads as an empty object.
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    ignoredPackages.replace('(?!(', `(?!(${MSW_ES_MODULES}|`),
    ...otherIgnorePatterns,
  ],
  // The first test of a run waits for Babel to transform the whole app.
  testTimeout: 120_000,
};
