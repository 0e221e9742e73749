const iosPreset = require('jest-expo/ios/jest-preset');

const ESM_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@notifee',
  '@react-navigation',
  'color',
  'd3-',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/native/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const screenConfig = {
  ...sharedConfig,
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': iosPreset.transform['\\.[jt]sx?$'] },
  moduleNameMapper: {
    ...sharedConfig.moduleNameMapper,
    // Jest ignores this directory's `react-native` field and would load a second copy of the library.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpScreenTests.ts'],
};

const nativeConfig = {
  ...screenConfig,
  testPathIgnorePatterns: [],
  setupFilesAfterEnv: [
    ...screenConfig.setupFilesAfterEnv,
    '<rootDir>/__tests__/native/setUpNotifee.ts',
  ],
};

/** A `.test.ts` file runs in plain Node. A `.test.tsx` file renders the app. */
module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'logic', testMatch: ['<rootDir>/__tests__/**/*.test.ts'] },
    { ...screenConfig, displayName: 'screens', testMatch: ['<rootDir>/__tests__/**/*.test.tsx'] },
    { ...nativeConfig, displayName: 'ios', testMatch: ['<rootDir>/__tests__/native/**/*.test.*'] },
    {
      ...nativeConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/__tests__/native/bothPlatforms/*.test.*'],
    },
  ],
};
