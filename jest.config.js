const androidPreset = require('jest-expo/android/jest-preset');

/** Prefixes of the packages that ship ES modules, Flow or images to React Native. */
const UNCOMPILED_PACKAGES = [
  '@expo',
  '@lobehub',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transform: { '\\.mjs$': androidPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    ...androidPreset.transformIgnorePatterns.slice(1),
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/testing/setupMocks.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/setupTests.ts'],
  testTimeout: 60_000,
};
