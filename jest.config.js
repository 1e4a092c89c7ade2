const expoPreset = require('jest-expo/jest-preset')

// Keeps Node's fetch. Expo would replace it with one that needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1'

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // Lucide and ofetch resolve to .mjs files under the react-native export condition.
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map(
    (pattern) => `${pattern}(?!.*\\.mjs$)`,
  ),
  clearMocks: true,
  testTimeout: 30_000,
}
