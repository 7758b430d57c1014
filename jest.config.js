const { availableParallelism } = require('node:os');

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

/** Parts of those packages that Node runs as they are. */
const PRECOMPILED_FILES = [
  '/lib/commonjs/.+\\.js$',
  '/expo/virtual/streams',
  '/react-native/Libraries/Renderer/implementations/',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transform: { '\\.mjs$': androidPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    ...PRECOMPILED_FILES,
    ...androidPreset.transformIgnorePatterns.slice(1),
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/testing/setupMocks.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/setupIntervals.ts', '<rootDir>/testing/setupTests.ts'],
  testTimeout: 60_000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
};
