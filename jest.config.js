const expoPreset = require('jest-expo/jest-preset');

const [ignoredPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
// msw ships ES modules, and the others contain worklets that Babel must compile.
const TRANSFORMED_PACKAGES = 'msw|rettime|until-async|@open-draft|@gorhom';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  // Without this resolver Reanimated loads as an empty object.
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The entry that Metro uses. Worklets in the CommonJS build capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    ignoredPackages.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES}|`),
    ...otherIgnorePatterns,
  ],
  // The first test of a run waits for Babel to transform the whole app.
  testTimeout: 120_000,
};
